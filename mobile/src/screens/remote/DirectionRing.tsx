import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { applyOpacity, colors, radii, shadows, sizes, spacing } from '../../theme';

const DIAMETER_PER_WINDOW_HEIGHT = 0.27;
const MIN_DIAMETER_PT = 176;
const MAX_DIAMETER_PT = 300;
const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;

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
  const diameter = clamp(height * DIAMETER_PER_WINDOW_HEIGHT, MIN_DIAMETER_PT, MAX_DIAMETER_PT);

  return (
    <View style={[styles.ring, { width: diameter }, isDisabled && styles.disabledRing]}>
      {DIRECTIONS.map((direction) => (
        <DirectionKey key={direction} direction={direction} {...props} />
      ))}
      <PressableScale
        isRepeatable
        disabled={isDisabled}
        onPress={() => onKeyPress('ok')}
        style={styles.okKey}
      >
        <AppText variant="subheading">{t('remote.keys.ok')}</AppText>
      </PressableScale>
    </View>
  );
}

function DirectionKey({ direction, isDisabled, onKeyPress }: Props & { direction: Direction }) {
  const { t } = useTranslation();
  const pressProps = useRepeatingPress(() => onKeyPress(direction), isDisabled);
  return (
    <PressableScale
      isRepeatable
      aria-label={t(`remote.keys.${direction}`)}
      disabled={isDisabled}
      style={[styles.directionKey, styles[direction]]}
      {...pressProps}
    >
      {({ pressed }) => (
        <View style={[styles.arrow, pressed && styles.pressedArrow]}>
          <Icon name={`chevron-${direction}`} size={28} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
    boxShadow: shadows.card,
  },
  disabledRing: { opacity: 0.4 },
  // Native hit testing ignores borderRadius, so each key is a rectangle within the ring's bounds.
  directionKey: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  up: { top: 0, left: '24%', width: '52%', height: '30%' },
  down: { bottom: 0, left: '24%', width: '52%', height: '30%' },
  left: { left: 0, top: '24%', width: '30%', height: '52%' },
  right: { right: 0, top: '24%', width: '30%', height: '52%' },
  arrow: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressedArrow: { backgroundColor: applyOpacity(colors.brand, 0.25) },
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
