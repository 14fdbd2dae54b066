import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { spacing } from '../../theme';
import type { TvKeyProps } from './remote.types';
import { RoundKey } from './RoundKey';
import { buildTvKeys } from './tvKeys';

interface Props extends TvKeyProps {
  hasApps: boolean;
  canSendText: boolean;
  onOpenSheet: (sheetName: 'apps' | 'text' | 'channels') => void;
}

export function TvExtras({ hasApps, canSendText, onOpenSheet, ...keyProps }: Props) {
  const { t } = useTranslation();
  const { supportedKeys, isDisabled } = keyProps;
  const sheetTiles = [
    { sheetName: 'apps', icon: 'grid', isSupported: hasApps },
    { sheetName: 'text', icon: 'type', isSupported: canSendText },
    { sheetName: 'channels', icon: 'hash', isSupported: supportedKeys.includes('digit0') },
  ] as const;

  return (
    <>
      <EqualColumns gap={spacing.sm}>
        {sheetTiles
          .filter(({ isSupported }) => isSupported)
          .map(({ sheetName, icon }) => (
            <KeyTile
              key={sheetName}
              icon={icon}
              label={t(`remote.${sheetName}.key`)}
              isDisabled={isDisabled}
              onPress={() => onOpenSheet(sheetName)}
            />
          ))}
        {buildTvKeys(['settings'], keyProps).map((key) => (
          <KeyTile
            key={key.label}
            {...key}
            aria-label={t('remote.tv.settings')}
            isDisabled={isDisabled}
          />
        ))}
      </EqualColumns>
      <View style={styles.playbackRow}>
        {buildTvKeys(['rewind', 'play', 'pause', 'fastForward'], keyProps).map((key) => (
          <RoundKey key={key.label} {...key} isDisabled={isDisabled} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  playbackRow: { flexDirection: 'row', paddingTop: spacing.xs },
});
