import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useMedia } from './useMedia';
import { spacing } from '../../theme';
import { IconKey } from './IconKey';

/** Renders nothing while no media player runs on the box. */
export function MediaCard() {
  const { t } = useTranslation();
  const { player, sendCommand } = useMedia();
  if (!player) return null;
  const isPlaying = player.status === 'playing';

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="row" numberOfLines={2}>
          {player.title ?? t('remote.media.untitled')}
        </AppText>
        {player.artist !== null && (
          <AppText variant="secondary" numberOfLines={1}>
            {player.artist}
          </AppText>
        )}
      </View>
      <IconKey
        icon="skip-back"
        label={t('remote.media.previous')}
        isDisabled={!player.canGoPrevious}
        onPress={() => sendCommand('previous')}
      />
      <IconKey
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'remote.media.pause' : 'remote.media.play')}
        isHighlighted
        onPress={() => sendCommand('play-pause')}
      />
      <IconKey
        icon="skip-forward"
        label={t('remote.media.next')}
        isDisabled={!player.canGoNext}
        onPress={() => sendCommand('next')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
});
