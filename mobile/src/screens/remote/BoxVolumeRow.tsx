import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { colors, spacing } from '../../theme';
import { IconKey } from './IconKey';
import type { useAudio } from './useAudio';
import { VolumeSlider } from './VolumeSlider';

interface Props {
  audio: ReturnType<typeof useAudio>;
  onChooseOutput: () => void;
}

export function BoxVolumeRow({ audio, onChooseOutput }: Props) {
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
  if (!audioState) return <Skeleton style={styles.skeleton} />;

  const { volume, outputs } = audioState;
  const outputKind = outputs.find(({ isActive }) => isActive)?.kind ?? 'none';
  const muteLabel = t(isMuted ? 'remote.audio.unmute' : 'remote.audio.mute');
  return (
    <View style={styles.row}>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  level: { flex: 1 },
  message: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  skeleton: { height: 12, margin: spacing.lg },
});
