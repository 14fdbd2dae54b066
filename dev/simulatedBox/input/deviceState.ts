import {
  EV_ABS,
  EV_KEY,
  EV_REL,
  REL_WHEEL_HI_RES,
  REL_X,
  REL_Y,
} from '@armrest/agent/src/host/evdevCodes';
import type { InputDeviceDescriptor, InputEvent } from '@armrest/agent/src/host/inputHost.types';
import {
  GAMEPAD_AXIS_RANGES,
  GAMEPAD_BUTTON_EVENTS,
  MOUSE_BUTTON_CODES,
  WHEEL_UNITS_PER_DETENT,
} from '@armrest/agent/src/input/deviceDescriptors';
import {
  gamepadButtonSchema,
  mouseButtonSchema,
  type GamepadAxis,
  type GamepadButton,
  type MouseButton,
} from '@armrest/shared';

export interface PadState {
  pressedButtons: GamepadButton[];
  /** In the protocol's ranges, rounded to two decimals. */
  axes: Record<GamepadAxis, number>;
}

export interface MouseState {
  pressedButtons: MouseButton[];
  /** `x`, `y` and `scrollDetents` are totals since the device was created. */
  x: number;
  y: number;
  scrollDetents: number;
}

export const NEUTRAL_PAD_STATE: PadState = {
  pressedButtons: [],
  axes: { LX: 0, LY: 0, RX: 0, RY: 0, LT: 0, RT: 0 },
};

/** The value of each code of one device, as a reader of its evdev node tracks it. */
export class DeviceState {
  private readonly values = new Map<string, number>();

  constructor(readonly descriptor: InputDeviceDescriptor) {}

  applyEvent({ type, code, value }: InputEvent): void {
    const origin = type === EV_REL ? this.getValue(type, code) : 0;
    this.values.set(`${type}:${code}`, origin + value);
  }

  listPressedKeyCodes(): number[] {
    return this.descriptor.keyCodes.filter((code) => this.getValue(EV_KEY, code) === 1);
  }

  listPressedPadButtons(): GamepadButton[] {
    return gamepadButtonSchema.options.filter((button) => {
      const { type, code, value } = GAMEPAD_BUTTON_EVENTS[button];
      return this.getValue(type, code) === value;
    });
  }

  listPressedMouseButtons(): MouseButton[] {
    return mouseButtonSchema.options.filter(
      (button) => this.getValue(EV_KEY, MOUSE_BUTTON_CODES[button]) === 1,
    );
  }

  getPadState(): PadState {
    return {
      pressedButtons: this.listPressedPadButtons(),
      axes: {
        LX: this.getAxisValue('LX'),
        LY: this.getAxisValue('LY'),
        RX: this.getAxisValue('RX'),
        RY: this.getAxisValue('RY'),
        LT: this.getAxisValue('LT'),
        RT: this.getAxisValue('RT'),
      },
    };
  }

  getMouseState(): MouseState {
    return {
      pressedButtons: this.listPressedMouseButtons(),
      x: this.getValue(EV_REL, REL_X),
      y: this.getValue(EV_REL, REL_Y),
      scrollDetents: this.getValue(EV_REL, REL_WHEEL_HI_RES) / WHEEL_UNITS_PER_DETENT,
    };
  }

  private getAxisValue(axis: GamepadAxis): number {
    const { code, maximum } = GAMEPAD_AXIS_RANGES[axis];
    return Number((this.getValue(EV_ABS, code) / maximum).toFixed(2));
  }

  private getValue(type: number, code: number): number {
    return this.values.get(`${type}:${code}`) ?? 0;
  }
}
