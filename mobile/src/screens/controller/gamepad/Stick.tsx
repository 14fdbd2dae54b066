import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import {
  STICKS,
  type GamepadInput,
  type StickId,
} from '../../../services/input/gestures/gamepadRules';
import type { Point } from '../../../services/input/gestures/touchTracking';
import { applyOpacity, colors, radii, shadows } from '../../../theme';
import { keyStyles } from '../keyStyles';

const KNOB_SIZE_RATIO = 0.5;
const KNOB_HIGHLIGHT_COLORS = [
  applyOpacity(colors.text, 0.1),
  applyOpacity(colors.text, 0),
] as const;

export type StickOffsets = Record<StickId, Point>;

interface Props {
  stickId: StickId;
  size: number;
  axes: SharedValue<GamepadInput['axes']>;
  offsets: SharedValue<StickOffsets>;
}

export function Stick({ stickId, size, axes, offsets }: Props) {
  const { xAxis, yAxis } = STICKS[stickId];
  const knobSize = size * KNOB_SIZE_RATIO;
  const maxOffset = (size - knobSize) / 2;
  const deflectionStyle = useAnimatedStyle(() => {
    const x = axes.get()[xAxis];
    const y = axes.get()[yAxis];
    return {
      borderColor: x === 0 && y === 0 ? colors.borderStrong : colors.brand,
      transform: [{ translateX: x * maxOffset }, { translateY: y * maxOffset }],
    };
  });

  const offsetStyle = useAnimatedStyle(() => {
    const { x, y } = offsets.get()[stickId];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[keyStyles.key, keyStyles.roundKey, styles.base, offsetStyle]}>
      <Animated.View
        testID={`${stickId}Knob`}
        style={[styles.knob, { width: knobSize, height: knobSize }, deflectionStyle]}
      >
        <LinearGradient colors={KNOB_HIGHLIGHT_COLORS} style={styles.highlight} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  base: { backgroundColor: colors.field, boxShadow: 'inset 0 4px 12px rgba(0, 0, 0, 0.5)' },
  knob: {
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
  },
  highlight: { flex: 1, borderRadius: radii.pill },
});
