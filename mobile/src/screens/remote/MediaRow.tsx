import type { MediaCommand, MediaPlayer } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../theme';
import { IconKey } from './IconKey';

interface Props {
  player: MediaPlayer;
  onCommand: (command: MediaCommand) => void;
}

export function MediaRow({ player, onCommand }: Props) {
  const { t } = useTranslation();
  const playbackKey = player.status === 'playing' ? 'pause' : 'play';
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="row" numberOfLines={1}>
          {player.title ?? t('remote.media.untitled')}
        </AppText>
        {player.artist !== null && (
          <AppText variant="secondary" numberOfLines={1}>
            {player.artist}
          </AppText>
        )}
      </View>
      <View style={styles.keys}>
        <IconKey
          icon="skip-back"
          label={t('remote.media.previous')}
          isDisabled={!player.canGoPrevious}
          onPress={() => onCommand('previous')}
        />
        <IconKey
          icon={playbackKey}
          label={t(`remote.media.${playbackKey}`)}
          isHighlighted
          onPress={() => onCommand('play-pause')}
        />
        <IconKey
          icon="skip-forward"
          label={t('remote.media.next')}
          isDisabled={!player.canGoNext}
          onPress={() => onCommand('next')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    // In a small phone's sheet, the keys wrap below the title.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, minWidth: 140, paddingLeft: spacing.gap },
  keys: { flexDirection: 'row' },
});
