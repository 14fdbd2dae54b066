import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useHaptics } from '../../../hooks/useHaptics';
import {
  buildGamepadLayout,
  type PadLayout,
  type Size,
} from '../../../services/input/gestures/gamepadLayout';
import {
  advanceGamepadTouches,
  getGamepadInput,
  getStickClick,
  getStickOffset,
  NEUTRAL_INPUT,
  type GamepadTouch,
} from '../../../services/input/gestures/gamepadRules';
import type { TouchUpdate } from '../../../services/input/gestures/touchTracking';
import type { InputChannel } from '../../../services/input/inputChannel';
import { sendGamepadChanges } from '../../../services/input/sendGamepadChanges';
import { TouchSurface } from '../TouchSurface';
import { GamepadControlView } from './GamepadControlView';
import type { HighlightId } from './PressHighlight';
import type { StickOffsets } from './Stick';

interface Props {
  channel: InputChannel;
  size: Size;
  layout?: PadLayout;
}

function getStickOffsets(touches: GamepadTouch[]): StickOffsets {
  return {
    leftStick: getStickOffset(touches, 'leftStick'),
    rightStick: getStickOffset(touches, 'rightStick'),
  };
}

function isQuickMenuHeld(touches: GamepadTouch[]): boolean {
  return touches.some(({ control }) => control.id === 'quickMenu');
}

/** One gesture tracks every finger, and shared values draw the result without a React render. */
export function GamepadSurface({ channel, size, layout = 'standard' }: Props) {
  const playHaptic = useHaptics();
  const touchesRef = useRef<GamepadTouch[]>([]);
  const pressedButtons = useSharedValue<HighlightId[]>([]);
  const axes = useSharedValue(NEUTRAL_INPUT.axes);
  const stickOffsets = useSharedValue(getStickOffsets([]));
  const controls = buildGamepadLayout(size, layout);

  function handleTouchUpdate(update: TouchUpdate) {
    const previousTouches = touchesRef.current;
    const touches = advanceGamepadTouches(previousTouches, update, controls);
    touchesRef.current = touches;
    const input = getGamepadInput(touches);
    const hasNewPress = sendGamepadChanges(channel, getGamepadInput(previousTouches), input);
    const stickButton = getStickClick(previousTouches, update);
    if (stickButton) channel.tapButton(stickButton);
    const opensQuickMenu = isQuickMenuHeld(touches) && !isQuickMenuHeld(previousTouches);
    if (opensQuickMenu) channel.openQuickAccess();

    if (hasNewPress || stickButton || opensQuickMenu) playHaptic();
    pressedButtons.set(
      isQuickMenuHeld(touches) ? [...input.pressedButtons, 'quickMenu'] : input.pressedButtons,
    );
    axes.set(input.axes);
    stickOffsets.set(getStickOffsets(touches));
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
          stickOffsets={stickOffsets}
        />
      ))}
    </TouchSurface>
  );
}
