import { t } from 'i18next';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EqualColumns } from '../../components/EqualColumns';
import type { IconName } from '../../components/Icon';
import { KeyTile } from '../../components/KeyTile';
import { PressableScale } from '../../components/PressableScale';
import type { TvDigit, TvKey } from '../../services/tv/tv.types';
import { radii, spacing } from '../../theme';
import type { RemoteKey, TvKeyProps } from './remote.types';
import { keyStyles, RoundKey } from './RemoteKeys';

const TV_KEY_ICONS = {
  back: 'corner-up-left',
  home: 'home',
  ok: 'check',
  info: 'info',
  settings: 'sliders',
  rewind: 'rewind',
  play: 'play',
  pause: 'pause',
  fastForward: 'fast-forward',
  channelUp: 'chevron-up',
  channelDown: 'chevron-down',
} satisfies Partial<Record<TvKey, IconName>>;

type IconTvKey = keyof typeof TV_KEY_ICONS;

/** Omits each of `keys` that the TV does not have. */
export function buildTvKeys(
  keys: IconTvKey[],
  { supportedKeys, onKeyPress }: TvKeyProps,
): RemoteKey[] {
  return keys
    .filter((key) => supportedKeys.includes(key))
    .map((key) => ({
      icon: TV_KEY_ICONS[key],
      label: t(`remote.keys.${key}`),
      onPress: () => onKeyPress(key),
    }));
}

/** True where the layout shows the `ChannelPad` itself, so `TvExtras` needs no key to open it. */
export const HasInlineChannelPadContext = createContext(false);

interface TvExtrasProps extends TvKeyProps {
  hasApps: boolean;
  canSendText: boolean;
  onOpenSheet: (sheetName: 'apps' | 'text' | 'channels') => void;
}

export function TvExtras({ hasApps, canSendText, onOpenSheet, ...keyProps }: TvExtrasProps) {
  const { supportedKeys, isDisabled } = keyProps;
  const hasInlineChannelPad = use(HasInlineChannelPadContext);
  const hasChannelsKey = supportedKeys.includes('digit0') && !hasInlineChannelPad;
  const sheetTiles = [
    { sheetName: 'apps', icon: 'grid', isVisible: hasApps },
    { sheetName: 'text', icon: 'type', isVisible: canSendText },
    { sheetName: 'channels', icon: 'hash', isVisible: hasChannelsKey },
  ] as const;

  return (
    <>
      <EqualColumns gap={spacing.sm}>
        {sheetTiles
          .filter(({ isVisible }) => isVisible)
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

const DIGIT_ROWS: TvDigit[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

export function ChannelPad(keyProps: TvKeyProps) {
  const { isDisabled, onKeyPress } = keyProps;

  function renderDigit(digit: TvDigit) {
    return (
      <PressableScale
        key={digit}
        isRepeatable
        disabled={isDisabled}
        onPress={() => onKeyPress(`digit${digit}`)}
        style={[
          keyStyles.surface,
          keyStyles.centered,
          styles.digit,
          isDisabled && keyStyles.disabled,
        ]}
      >
        <AppText variant="heading">{digit}</AppText>
      </PressableScale>
    );
  }

  function renderTiles(keys: IconTvKey[]) {
    return buildTvKeys(keys, keyProps).map((key) => (
      <KeyTile key={key.label} {...key} isDisabled={isDisabled} />
    ));
  }

  return (
    <View style={styles.pad}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <EqualColumns key={digits[0]} gap={spacing.sm}>
            {digits.map(renderDigit)}
          </EqualColumns>
        ))}
        <EqualColumns gap={spacing.sm}>
          {renderTiles(['info'])}
          {renderDigit(0)}
          {renderTiles(['ok'])}
        </EqualColumns>
      </View>
      <View style={styles.channelKeys}>{renderTiles(['channelUp', 'channelDown'])}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  playbackRow: { flexDirection: 'row', paddingTop: spacing.xs },
  pad: { flexDirection: 'row', gap: spacing.sm },
  digits: { flex: 3, gap: spacing.sm },
  digit: { flexGrow: 1, minHeight: 56, borderRadius: radii.control },
  channelKeys: { flex: 1, gap: spacing.sm },
});
