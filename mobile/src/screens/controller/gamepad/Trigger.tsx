import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import type { GamepadInput } from '../../../services/input/gestures/gamepadRules';
import { colors } from '../../../theme';
import { keyStyles } from '../keyStyles';

interface Props {
  axis: 'LT' | 'RT';
  label: string;
  axes: SharedValue<GamepadInput['axes']>;
}

export function Trigger({ axis, label, axes }: Props) {
  const borderStyle = useAnimatedStyle(() => ({
    borderColor: axes.get()[axis] > 0 ? colors.brand : colors.border,
  }));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: axes.get()[axis] }] }));
  return (
    <Animated.View style={[keyStyles.key, styles.trigger, borderStyle]}>
      <Animated.View style={[styles.fill, keyStyles.pressedKey, fillStyle]} />
      <AppText variant="label" allowFontScaling={false}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  trigger: { overflow: 'hidden' },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'top' },
});
