import type { GamepadAxis, GamepadButton, InputMessage } from '@armrest/shared';
import { EV_ABS } from '../host/evdevCodes';
import type { InputDevice, InputEvent } from '../host/inputHost.types';
import { GAMEPAD_AXIS_RANGES, GAMEPAD_BUTTON_EVENTS } from './deviceDescriptors';

export type PadMessage = Extract<InputMessage, { t: 'btn' | 'axis' | 'release_inputs' }>;

export class VirtualGamepad {
  private readonly pressedButtons = new Set<GamepadButton>();
  private readonly deflectedAxes = new Set<GamepadAxis>();

  constructor(private readonly device: InputDevice) {}

  applyMessage(message: PadMessage): void {
    if (message.t === 'btn') this.setButton(message.b, message.d === 1);
    else if (message.t === 'axis') this.setAxis(message.a, message.v);
    else this.releaseInputs();
  }

  hasHeldInput(): boolean {
    return this.pressedButtons.size > 0 || this.deflectedAxes.size > 0;
  }

  setButton(button: GamepadButton, isPressed: boolean): void {
    if (isPressed) this.pressedButtons.add(button);
    else this.pressedButtons.delete(button);
    this.device.writeEvents([this.createButtonEvent(button)]);
  }

  setAxis(axis: GamepadAxis, position: number): void {
    if (position === 0) this.deflectedAxes.delete(axis);
    else this.deflectedAxes.add(axis);
    this.device.writeEvents([createAxisEvent(axis, position)]);
  }

  releaseInputs(): void {
    const events = [
      ...[...this.pressedButtons].map((button) => ({ ...GAMEPAD_BUTTON_EVENTS[button], value: 0 })),
      ...[...this.deflectedAxes].map((axis) => createAxisEvent(axis, 0)),
    ];
    this.pressedButtons.clear();
    this.deflectedAxes.clear();
    if (events.length > 0) this.device.writeEvents(events);
  }

  /** Opposite D-pad directions share one hat axis, so its value is the sum of those pressed. */
  private createButtonEvent(button: GamepadButton): InputEvent {
    const { type, code } = GAMEPAD_BUTTON_EVENTS[button];
    let value = 0;
    for (const pressedButton of this.pressedButtons) {
      const event = GAMEPAD_BUTTON_EVENTS[pressedButton];
      if (event.code === code) value += event.value;
    }
    return { type, code, value };
  }
}

function createAxisEvent(axis: GamepadAxis, position: number): InputEvent {
  const { code, minimum, maximum } = GAMEPAD_AXIS_RANGES[axis];
  const scale = position < 0 ? -minimum : maximum;
  return { type: EV_ABS, code, value: Math.round(position * scale) };
}
