export const UINPUT_PATH = '/dev/uinput';

// Names and values of linux/input.h and linux/input-event-codes.h.
export const BUS_USB = 0x03;
export const BUS_VIRTUAL = 0x06;

export const EV_KEY = 0x01;
export const EV_REL = 0x02;
export const EV_ABS = 0x03;
export const EV_FF = 0x15;

export const FF_RUMBLE = 0x50;

export const REL_X = 0x00;
export const REL_Y = 0x01;
export const REL_WHEEL = 0x08;
export const REL_WHEEL_HI_RES = 0x0b;

export const KEY_TAB = 15;
export const KEY_ENTER = 28;
export const KEY_LEFTSHIFT = 42;
export const KEY_SPACE = 57;
export const KEY_CAPSLOCK = 58;
export const KEY_102ND = 86;
export const KEY_RIGHTALT = 100;
const KEY_RO = 89;
const KEY_YEN = 124;

/** Includes `lastCode`. */
export function listCodeRange(firstCode: number, lastCode: number): number[] {
  return Array.from({ length: lastCode - firstCode + 1 }, (_, index) => firstCode + index);
}

/** The space bar and the four rows of character keys that every keyboard has. */
export const COMMON_CHARACTER_KEY_CODES = [
  KEY_SPACE,
  ...listCodeRange(2, 13),
  ...listCodeRange(16, 27),
  ...listCodeRange(30, 41),
  ...listCodeRange(43, 53),
];

/** The additional character keys of ISO, Brazilian and Japanese keyboards. */
export const REGIONAL_CHARACTER_KEY_CODES = [KEY_102ND, KEY_RO, KEY_YEN];
