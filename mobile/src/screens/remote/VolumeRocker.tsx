import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { FittedText } from '../../components/FittedText';
import { colors, shadows, sizes } from '../../theme';
import { keyStyles } from './keyStyles';
import { ROCKER_WIDTH_PER_DIAMETER } from './layoutRules';
import type { VolumeControl } from './remote.types';
import { RepeatingKey } from './RepeatingKey';

interface Props extends VolumeControl {
  height: number;
}

export function VolumeRocker({ height, device, level, isMuted, isDisabled, onStep }: Props) {
  const { t } = useTranslation();
  const deviceName = t(`remote.target.${device}`);
  const keyStyle = [styles.key, isDisabled && keyStyles.disabled];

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
  rocker: { minWidth: 52, boxShadow: shadows.card },
  key: { flex: 1, minHeight: sizes.touchTarget },
  level: { fontVariant: ['tabular-nums'] },
});
