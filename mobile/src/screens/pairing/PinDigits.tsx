import { PIN_LENGTH } from '@armrest/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface Props {
  pin: string;
  isDisabled: boolean;
  /** The digits shake each time this count increases. */
  rejectionCount: number;
}

export function PinDigits({ pin, isDisabled, rejectionCount }: Props) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="group"
      aria-label={t('pairing.pin.progress', { digitCount: pin.length })}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index === pin.length && !isDisabled && styles.currentCell]}
        >
          <AppText variant="mono" color={colors.text} style={styles.digit}>
            {pin[index]}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  currentCell: { borderColor: colors.brand },
  digit: { fontSize: 25, lineHeight: 32 },
});
