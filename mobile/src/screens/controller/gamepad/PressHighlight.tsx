import type { GamepadButton } from '@armrest/shared';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

export type HighlightId = GamepadButton | 'quickMenu';

interface Props extends ViewProps {
  button: HighlightId;
  pressedButtons: SharedValue<HighlightId[]>;
}

/** A layer that is visible while `button` is pressed. */
export function PressHighlight({ button, pressedButtons, style, children }: Props) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: pressedButtons.get().includes(button) ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
