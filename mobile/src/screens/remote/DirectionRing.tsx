import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useHaptics } from '../../hooks/useHaptics';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { applyOpacity, colors, radii, shadows, spacing } from '../../theme';

const DIAMETER_PER_WINDOW_HEIGHT = 0.27;
const MIN_DIAMETER = 176;
const MAX_DIAMETER = 300;
// The cells of a 2×2 grid in reading order. Rotated by 45°, each is a whole quarter of the ring.
const DIRECTIONS = ['up', 'right', 'left', 'down'] as const;

type Direction = (typeof DIRECTIONS)[number];
export type RingKey = Direction | 'ok';

interface Props {
  isDisabled: boolean;
  onKeyPress: (key: RingKey) => void;
}

export function DirectionRing(props: Props) {
  const { isDisabled, onKeyPress } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const diameter = clamp(height * DIAMETER_PER_WINDOW_HEIGHT, MIN_DIAMETER, MAX_DIAMETER);

  return (
    <View style={[styles.ring, { width: diameter }, isDisabled && styles.disabledRing]}>
      <View style={styles.quarters}>
        {DIRECTIONS.map((direction) => (
          <DirectionKey key={direction} direction={direction} {...props} />
        ))}
      </View>
      <PressableScale disabled={isDisabled} onPress={() => onKeyPress('ok')} style={styles.okKey}>
        <AppText variant="subheading">{t('remote.keys.ok')}</AppText>
      </PressableScale>
    </View>
  );
}

function DirectionKey({ direction, isDisabled, onKeyPress }: Props & { direction: Direction }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { onPress, ...holdProps } = useRepeatingPress(() => onKeyPress(direction), isDisabled);
  return (
    <Pressable
      role="button"
      aria-label={t(`remote.keys.${direction}`)}
      disabled={isDisabled}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={({ pressed }) => [styles.quarter, pressed && styles.pressedQuarter]}
      {...holdProps}
    >
      <View style={styles.uprightIcon}>
        <Icon name={`chevron-${direction}`} size={28} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  disabledRing: { opacity: 0.4 },
  quarters: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
    overflow: 'hidden',
    transform: [{ rotate: '45deg' }],
  },
  quarter: { width: '50%', height: '50%', alignItems: 'center', justifyContent: 'center' },
  pressedQuarter: { backgroundColor: applyOpacity(colors.brand, 0.17) },
  uprightIcon: { transform: [{ rotate: '-45deg' }] },
  okKey: {
    position: 'absolute',
    inset: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
});
