import type { BoxVolume } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UsageMeter } from '../../components/UsageMeter';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { colors } from '../../theme';
import { IconKey } from './IconKey';

const VOLUME_STEP_PCT = 5;

interface Props {
  /** Null while it loads, and while no output is active. */
  volume: BoxVolume | null;
  onStep: (stepPct: number) => void;
  onMuteChange: (isMuted: boolean) => void;
}

export function BoxVolumeKeys({ volume, onStep, onMuteChange }: Props) {
  const { t } = useTranslation();
  const isDisabled = volume === null;
  const { volumePct = 0, isRelative = false } = volume ?? {};
  const isMuted = !isRelative && volume?.isMuted === true;
  const muteLabel = t(isMuted ? 'remote.audio.unmute' : 'remote.audio.mute');
  const volumeDownProps = useRepeatingPress(() => onStep(-VOLUME_STEP_PCT), isDisabled);
  const volumeUpProps = useRepeatingPress(() => onStep(VOLUME_STEP_PCT), isDisabled);

  return (
    <View style={styles.row}>
      <IconKey
        icon="minus"
        label={t('remote.audio.volumeDown')}
        isDisabled={isDisabled}
        {...volumeDownProps}
      />
      <View style={styles.meter}>
        {isRelative ? (
          <AppText variant="secondary" isCentered>
            {t('remote.audio.relativeHint')}
          </AppText>
        ) : (
          <UsageMeter
            fraction={volumePct / 100}
            label={t('remote.audio.title')}
            color={isMuted ? colors.textSecondary : colors.brand}
          />
        )}
      </View>
      <IconKey
        icon="plus"
        label={t('remote.audio.volumeUp')}
        isDisabled={isDisabled}
        {...volumeUpProps}
      />
      <IconKey
        icon="volume-x"
        label={isRelative ? t('remote.audio.toggleMute') : muteLabel}
        isHighlighted={isMuted}
        isDisabled={isDisabled}
        onPress={() => onMuteChange(!isMuted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  meter: { flex: 1 },
});
