import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { DirectionRing } from './DirectionRing';
import { fitRingDiameter, ROCKER_GAP_PER_DIAMETER, type Size } from './layoutRules';
import { MeasuredArea } from './MeasuredArea';
import type { Keypad, RingKey, VolumeControl } from './remote.types';
import { RoundKey } from './RoundKey';
import { VolumeRocker } from './VolumeRocker';

interface Props {
  keypad: Keypad;
  volume: VolumeControl;
  hasKeyLabels: boolean;
  /** Called for every key of `keypad`. */
  onUse?: () => void;
}

/** The ring, the rocker and the row of keys, at the bottom of the screen. */
export function RemoteKeypad({ keypad, volume, hasKeyLabels, onUse }: Props) {
  const { t } = useTranslation();
  const { isDisabled } = keypad;

  function pressRingKey(key: RingKey) {
    onUse?.();
    keypad.onRingKey(key);
  }

  function renderRing(size: Size) {
    const diameter = fitRingDiameter(size);
    // The height is insufficient only while a notice is shown, and the ring is disabled then.
    if (diameter === null) return null;
    return (
      <View style={[styles.ringRow, { gap: diameter * ROCKER_GAP_PER_DIAMETER }]}>
        <DirectionRing diameter={diameter} isDisabled={isDisabled} onKeyPress={pressRingKey} />
        <VolumeRocker height={diameter} {...volume} />
      </View>
    );
  }

  return (
    <View style={[styles.keypad, { minHeight: hasKeyLabels ? 88 : 60 }]}>
      <MeasuredArea style={styles.ringArea} renderContent={renderRing} />
      <View style={styles.keyRow}>
        {keypad.keys.map(({ icon, label, onPress }) => (
          <RoundKey
            key={label}
            icon={icon}
            label={label}
            showsLabel={hasKeyLabels}
            isDisabled={isDisabled}
            onPress={() => {
              onUse?.();
              onPress();
            }}
          />
        ))}
        <RoundKey
          icon="volume-x"
          label={t(volume.isMuted ? 'remote.keys.unmute' : 'remote.keys.mute')}
          showsLabel={hasKeyLabels}
          isSelected={volume.isMuted}
          isDisabled={volume.isDisabled}
          onPress={volume.onToggleMute}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flex: 1, gap: spacing.gap },
  ringArea: { justifyContent: 'flex-end' },
  ringRow: { flexDirection: 'row', justifyContent: 'center' },
  keyRow: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
});
