import type { ConnectedController } from '@armrest/shared';
import { BUS_USB } from '../host/evdevCodes';
import { parseAssignments } from '../processes/parseAssignments';

const BUS_BLUETOOTH = 0x05;
// Generic USB pads declare BTN_JOYSTICK (0x120) instead of BTN_GAMEPAD (0x130).
const PAD_BUTTON_MASK = (1n << 0x120n) | (1n << 0x130n);
const BITMAP_WORD_DIGITS = 16;
const UINPUT_SYSFS_PREFIX = '/devices/virtual/input/';
const PHONE_PHYSICAL_PATH_PATTERN = /^armrest\/player(\d+)$/;

/** `id` is the input device's path below /sys. */
export type InputPad = Omit<ConnectedController, 'battery'>;

/** Returns the game controllers in the content of /proc/bus/input/devices. */
export function parseInputDevices(text: string): InputPad[] {
  return text.split('\n\n').flatMap((block) => parseDeviceBlock(block) ?? []);
}

function parseDeviceBlock(block: string): InputPad | null {
  const fields = parseAssignments(block.replace(/^\w: /gm, ''), '\n');
  const { Bus = '', Name = '', Phys = '', Sysfs = '', Uniq = '', KEY = '0' } = fields;
  if ((parseBitmap(KEY) & PAD_BUTTON_MASK) === 0n) return null;

  const pad = { id: Sysfs, name: Name.slice(1, -1).trim(), address: null, playerNumber: null };
  const playerNumber = PHONE_PHYSICAL_PATH_PATTERN.exec(Phys)?.[1];
  if (playerNumber) return { ...pad, connection: 'phone', playerNumber: Number(playerNumber) };
  // Steam Input mirrors each controller as a uinput pad, which would count it twice.
  if (Sysfs.startsWith(UINPUT_SYSFS_PREFIX)) return null;

  const busType = parseInt(Bus, 16);
  if (busType === BUS_BLUETOOTH) {
    return { ...pad, connection: 'bluetooth', address: Uniq.toUpperCase() || null };
  }
  return { ...pad, connection: busType === BUS_USB ? 'usb' : 'other' };
}

/** The kernel prints 64-bit words in hexadecimal, most significant first, without leading zeros. */
function parseBitmap(text: string): bigint {
  const words = text.match(/[\da-f]+/g) ?? [];
  return BigInt(`0x0${words.map((word) => word.padStart(BITMAP_WORD_DIGITS, '0')).join('')}`);
}
