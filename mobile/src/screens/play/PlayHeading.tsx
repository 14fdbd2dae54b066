import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GameCover } from '../../components/GameCover';
import { IconTile } from '../../components/IconTile';
import { useActiveBox } from '../../hooks/useActiveBox';
import { colors, spacing } from '../../theme';
import type { LaunchTarget } from '../../types/game.types';

interface Props {
  boxId: string;
  /** Null for Turn on. */
  target: LaunchTarget | null;
}

export function PlayHeading({ boxId, target }: Props) {
  const { t } = useTranslation();
  const boxName = useActiveBox().name;
  return (
    <View style={styles.heading}>
      {!target || target.kind === 'launcher' ? (
        <IconTile icon={target ? 'play' : 'power'} shape="large" />
      ) : (
        <GameCover
          boxId={boxId}
          appId={target.appId}
          title={target.name}
          coverUrl={target.coverUrl}
          isThumbnail
          style={styles.cover}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.orange}>
          {t(target ? 'play.preparing' : 'power.turningOn')}
        </AppText>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {target?.name ?? boxName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  cover: { width: 48 },
  texts: { flex: 1, gap: 2 },
});
