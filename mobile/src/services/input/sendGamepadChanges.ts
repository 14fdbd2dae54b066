import { gamepadAxisSchema, isTriggerAxis } from '@armrest/shared';
import type { GamepadInput } from './gestures/gamepadRules';
import type { InputChannel } from './inputChannel';

/** Sends what differs between `previous` and `next`. Returns whether a control was newly pressed. */
export function sendGamepadChanges(
  channel: InputChannel,
  previous: GamepadInput,
  next: GamepadInput,
): boolean {
  const axes = gamepadAxisSchema.options.filter((axis) => next.axes[axis] !== previous.axes[axis]);
  const releases = previous.pressedButtons.filter(
    (button) => !next.pressedButtons.includes(button),
  );
  const presses = next.pressedButtons.filter((button) => !previous.pressedButtons.includes(button));

  channel.setAxes(Object.fromEntries(axes.map((axis) => [axis, next.axes[axis]])));
  for (const button of releases) channel.setButton(button, false);
  for (const button of presses) channel.setButton(button, true);

  return (
    presses.length > 0 || axes.some((axis) => isTriggerAxis(axis) && previous.axes[axis] === 0)
  );
}
