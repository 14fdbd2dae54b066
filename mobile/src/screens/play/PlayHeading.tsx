import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GameCover } from '../../components/GameCover';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../theme';
import type { LaunchTarget } from '../../types/game.types';

interface Props {
  boxId: string;
  target: LaunchTarget;
}

export function PlayHeading({ boxId, target }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      {target.kind === 'launcher' ? (
        <IconTile icon="play" shape="large" />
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
          {t('play.preparing')}
        </AppText>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {target.name}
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
