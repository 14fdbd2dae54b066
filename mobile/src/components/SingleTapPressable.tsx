import { useRef, type ComponentProps } from 'react';
import { Pressable } from 'react-native';
import { createTapFilter, type Tap } from '../utils/doubleTap';

// All controls share one filter, because the two taps of a double tap can reach different controls.
const acceptTap = createTapFilter();

interface Props extends ComponentProps<typeof Pressable> {
  /** Accepts taps in quick succession, as a keypad's or a remote's key must. */
  isRepeatable?: boolean;
}

/** A `Pressable` that ignores the second tap of a double tap. */
export function SingleTapPressable({
  isRepeatable = false,
  onPressIn,
  onPress,
  ...pressableProps
}: Props) {
  const currentTapRef = useRef<Tap>(null);

  return (
    <Pressable
      onPressIn={(event) => {
        // The system's timestamp stays exact when a render delays the event.
        const { pageX: x, pageY: y, timestamp: startedAtMs } = event.nativeEvent;
        // A press from a screen reader or a keyboard has no position, and is always accepted.
        currentTapRef.current = x || y ? { x, y, startedAtMs, isRepeatable } : null;
        onPressIn?.(event);
      }}
      onPress={(event) => {
        const tap = currentTapRef.current;
        currentTapRef.current = null;
        if (tap === null || acceptTap(tap)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
