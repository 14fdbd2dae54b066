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

/** A `struct ff_effect` of the type FF_RUMBLE. A magnitude ranges from 0 to 65535. */
export interface RumbleEffect {
  strongMagnitude: number;
  weakMagnitude: number;
  /** 0 plays until the effect is stopped. */
  durationMs: number;
  delayMs: number;
}

/** What a game asks of a device. A `repeatCount` of 0 stops the effect. */
export type ForceFeedbackRequest =
  | { kind: 'upload'; effectId: number; effect: RumbleEffect }
  | { kind: 'play'; effectId: number; repeatCount: number }
  | { kind: 'erase'; effectId: number };

export interface ForceFeedbackListener {
  /** Called after the game has received its response. */
  onRequest: (request: ForceFeedbackRequest) => void;
  onError: (error: unknown) => void;
}

export interface InputDeviceDescriptor {
  name: string;
  /** The `Phys` line of /proc/bus/input/devices, which distinguishes identical devices. */
  physicalPath: string;
  identity: { busType: number; vendor: number; product: number; version: number };
  keyCodes: readonly number[];
  relativeAxisCodes: readonly number[];
  absoluteAxes: readonly AbsoluteAxisRange[];
  /** A device with a listener accepts rumble effects. */
  forceFeedbackListener?: ForceFeedbackListener;
}

export interface InputDevice {
  /** The value of `performance.now()` when the kernel registered the device. */
  createdAtMs: number;
  /** Writes `events`, followed by SYN_REPORT. */
  writeEvents: (events: readonly InputEvent[]) => void;
  destroyDevice: () => void;
}

/** XKB names, such as `de`, `nodeadkeys` and `compose:ralt`. An unset name is empty. */
export interface LayoutNames {
  layout: string;
  variant: string;
  options: string;
}

/** A layout's names, or a whole keymap in XKB's text format, whose first layout is used. */
export type KeyboardLayout = LayoutNames | { keymapText: string };

/** The evdev codes of keys that are held together, modifiers first. */
export type Keystroke = readonly number[];

/** The keystrokes that type one character: one, or two when the first is a dead key. */
export type KeySequence = readonly Keystroke[];

/** Key sequences by character. */
export type Keymap = ReadonlyMap<string, KeySequence>;

export interface InputHost {
  /** The clock that measures the delay of input. Setting the system time does not change it. */
  getMonotonicTimeMs: () => number;
  /** Resolves when the device delivers events. Rejects without access to /dev/uinput. */
  createInputDevice: (descriptor: InputDeviceDescriptor) => Promise<InputDevice>;
  /** Throws when the layout is unknown or libxkbcommon is missing. */
  loadKeymap: (layout: KeyboardLayout) => Keymap;
}
