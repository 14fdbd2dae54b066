import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useHaptics } from '../../../hooks/useHaptics';
import { buildGamepadLayout, type Size } from '../../../services/input/gestures/gamepadLayout';
import {
  advanceGamepadTouches,
  getGamepadInput,
  getStickClick,
  NEUTRAL_INPUT,
  type GamepadTouch,
} from '../../../services/input/gestures/gamepadRules';
import type { TouchUpdate } from '../../../services/input/gestures/touchTracking';
import type { InputChannel } from '../../../services/input/inputChannel';
import { sendGamepadChanges } from '../../../services/input/sendGamepadChanges';
import { TouchSurface } from '../TouchSurface';
import { GamepadControlView } from './GamepadControlView';

interface Props {
  channel: InputChannel;
  size: Size;
}

/** One gesture tracks every finger, and shared values draw the result without a React render. */
export function GamepadSurface({ channel, size }: Props) {
  const playHaptic = useHaptics();
  const touchesRef = useRef<GamepadTouch[]>([]);
  const pressedButtons = useSharedValue(NEUTRAL_INPUT.pressedButtons);
  const axes = useSharedValue(NEUTRAL_INPUT.axes);
  const controls = buildGamepadLayout(size);

  function handleTouchUpdate(update: TouchUpdate) {
    const previousTouches = touchesRef.current;
    touchesRef.current = advanceGamepadTouches(previousTouches, update, controls);
    const input = getGamepadInput(touchesRef.current);
    const hasNewPress = sendGamepadChanges(channel, getGamepadInput(previousTouches), input);
    const stickButton = getStickClick(previousTouches, update);
    if (stickButton) channel.tapButton(stickButton);

    if (hasNewPress || stickButton) playHaptic();
    pressedButtons.set(input.pressedButtons);
    axes.set(input.axes);
  }

  return (
    <TouchSurface testID="gamepad" onTouchUpdate={handleTouchUpdate} style={size}>
      {controls.map((control) => (
        <GamepadControlView
          key={control.id}
          control={control}
          channel={channel}
          pressedButtons={pressedButtons}
          axes={axes}
        />
      ))}
    </TouchSurface>
  );
}
