import type { MediaCommand, MediaPlayer } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { colors, spacing } from '../../theme';
import { IconKey } from './RemoteKeys';
import type { BoxAudio, BoxMedia } from './useBoxSound';
import { VolumeSlider } from './VolumeSlider';

interface Props {
  audio: BoxAudio;
  media: BoxMedia;
  onChooseOutput: () => void;
}

export function BoxSoundCard({ audio, media: { player, sendCommand }, onChooseOutput }: Props) {
  return (
    <Card style={styles.card}>
      {player && <MediaRow player={player} onCommand={sendCommand} />}
      <BoxVolumeRow audio={audio} onChooseOutput={onChooseOutput} />
    </Card>
  );
}

interface MediaRowProps {
  player: MediaPlayer;
  onCommand: (command: MediaCommand) => void;
}

function MediaRow({ player, onCommand }: MediaRowProps) {
  const { t } = useTranslation();
  const playbackKey = player.status === 'playing' ? 'pause' : 'play';
  return (
    <View style={styles.mediaRow}>
      <View accessible style={styles.texts}>
        <AppText variant="row" numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {player.title ?? t('remote.media.untitled')}
        </AppText>
        {player.artist !== null && (
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          >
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

interface BoxVolumeRowProps {
  audio: BoxAudio;
  onChooseOutput: () => void;
}

function BoxVolumeRow({ audio, onChooseOutput }: BoxVolumeRowProps) {
  const { t } = useTranslation();
  const { audioState, hasLoadFailed, levelPct, isMuted, setVolume, toggleMute } = audio;

  if (hasLoadFailed || audioState === null) {
    return (
      <AppText
        role="alert"
        variant="secondary"
        color={hasLoadFailed ? colors.caution : undefined}
        style={styles.message}
      >
        {t(hasLoadFailed ? 'remote.audio.loadFailed' : 'remote.audio.unsupported')}
      </AppText>
    );
  }
  if (!audioState) {
    return (
      <View style={styles.volumeRow}>
        <Skeleton style={styles.keySkeleton} />
        <Skeleton style={styles.sliderSkeleton} />
        <Skeleton style={styles.outputSkeleton} />
      </View>
    );
  }

  const { volume, outputs } = audioState;
  const outputKind = outputs.find(({ isActive }) => isActive)?.kind ?? 'none';
  const muteLabel = t(isMuted ? 'remote.audio.unmute' : 'remote.audio.mute');
  return (
    <View style={styles.volumeRow}>
      <IconKey
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={volume?.isRelative ? t('remote.audio.toggleMute') : muteLabel}
        isHighlighted={isMuted}
        isDisabled={!volume}
        onPress={toggleMute}
      />
      <View style={styles.level}>
        {levelPct === null ? (
          <AppText variant="secondary">
            {t(volume ? 'remote.audio.relativeHint' : 'remote.audio.noActiveOutput')}
          </AppText>
        ) : (
          <VolumeSlider
            label={t('remote.audio.title')}
            volumePct={levelPct}
            isMuted={isMuted}
            onChange={setVolume}
          />
        )}
      </View>
      <TextButton label={t(`remote.audio.output.${outputKind}`)} onPress={onChooseOutput} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  mediaRow: {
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
  volumeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  level: { flex: 1 },
  message: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  keySkeleton: { width: 20, height: 20, margin: spacing.gap },
  sliderSkeleton: { flex: 1, height: 6, marginHorizontal: spacing.gap },
  outputSkeleton: { width: 40, height: 12 },
});
