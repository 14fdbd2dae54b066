/** One `struct input_event` without its timestamp. */
export interface InputEvent {
  type: number;
  code: number;
  value: number;
}

export interface AbsoluteAxisRange {
  code: number;
  minimum: number;
  maximum: number;
  fuzz: number;
  flat: number;
}

export interface InputDeviceDescriptor {
  name: string;
  identity: { busType: number; vendor: number; product: number; version: number };
  keyCodes: readonly number[];
  relativeAxisCodes: readonly number[];
  absoluteAxes: readonly AbsoluteAxisRange[];
}

export interface InputDevice {
  /** Writes `events`, followed by SYN_REPORT. */
  writeEvents: (events: readonly InputEvent[]) => void;
  destroyDevice: () => void;
}

export interface KeyboardLayout {
  layout: string;
  variant: string;
}

/** Maps a character to the evdev codes of the keys that type it, modifiers first. */
export type Keymap = ReadonlyMap<string, readonly number[]>;

export interface InputHost {
  /** Resolves when the device delivers events. Rejects without access to /dev/uinput. */
  createInputDevice: (descriptor: InputDeviceDescriptor) => Promise<InputDevice>;
  loadKeymap: (layout: KeyboardLayout) => Promise<Keymap>;
}
