import type { ComponentProps } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useHaptics } from '../hooks/useHaptics';
import { motion } from '../theme';
import { SingleTapPressable } from './SingleTapPressable';

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(SingleTapPressable);

interface Props extends Omit<ComponentProps<typeof SingleTapPressable>, 'style' | 'ref'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a press scales it down and gives a light haptic. */
export function PressableScale({
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: Props) {
  const playHaptic = useHaptics();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      style={[style, scaleStyle]}
      onPressIn={(event) => {
        scale.set(withTiming(PRESSED_SCALE, motion.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, motion.press));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        playHaptic();
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
