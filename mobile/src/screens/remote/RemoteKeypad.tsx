import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { colors, shadows, sizes, spacing } from '../../theme';
import { DirectionRing } from './DirectionRing';
import {
  fitRingDiameter,
  ROCKER_GAP_PER_DIAMETER,
  ROCKER_WIDTH_PER_DIAMETER,
  type Size,
} from './layoutRules';
import { MeasuredArea } from './MeasuredArea';
import type { Keypad, RingKey, VolumeControl } from './remote.types';
import { keyStyles, RepeatingKey, RoundKey } from './RemoteKeys';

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
    return (
      <View style={[styles.ringRow, { gap: diameter * ROCKER_GAP_PER_DIAMETER }]}>
        <DirectionRing diameter={diameter} isDisabled={isDisabled} onKeyPress={pressRingKey} />
        <VolumeRocker height={diameter} {...volume} />
      </View>
    );
  }

  return (
    <View style={styles.keypad}>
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

interface VolumeRockerProps extends VolumeControl {
  height: number;
}

function VolumeRocker({ height, device, level, isMuted, isDisabled, onStep }: VolumeRockerProps) {
  const { t } = useTranslation();
  const deviceName = t(`remote.target.${device}`);
  const keyStyle = [styles.rockerKey, isDisabled && keyStyles.disabled];

  function describeLevel(): string {
    if (isMuted) return t('remote.volume.muted', { deviceName });
    if (level === null) return t('remote.volume.title', { deviceName });
    return t('remote.volume.level', { deviceName, level });
  }

  return (
    <View
      style={[
        keyStyles.surface,
        styles.rocker,
        { height, width: height * ROCKER_WIDTH_PER_DIAMETER },
      ]}
    >
      <RepeatingKey
        icon="plus"
        label={t('remote.volume.up', { deviceName })}
        isDisabled={isDisabled}
        style={keyStyle}
        onPress={() => onStep('up')}
      />
      <View accessible aria-label={describeLevel()} style={keyStyles.centered}>
        {isMuted || level === null ? (
          <Icon
            name={isMuted ? 'volume-x' : 'volume-2'}
            color={isMuted ? colors.brand : colors.textSecondary}
          />
        ) : (
          <FittedText variant="subheading" style={styles.level}>
            {String(level)}
          </FittedText>
        )}
        <FittedText variant="caption" color={colors.textSecondary}>
          {deviceName}
        </FittedText>
      </View>
      <RepeatingKey
        icon="minus"
        label={t('remote.volume.down', { deviceName })}
        isDisabled={isDisabled}
        style={keyStyle}
        onPress={() => onStep('down')}
      />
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
  rocker: { minWidth: 52, boxShadow: shadows.card },
  rockerKey: { flex: 1, minHeight: sizes.touchTarget },
  level: { fontVariant: ['tabular-nums'] },
});
