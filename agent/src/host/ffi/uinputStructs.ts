// The structs of linux/uinput.h and linux/input.h on a 64-bit little-endian machine.
import type { AbsoluteAxisRange, InputDeviceDescriptor, InputEvent } from '../inputHost.types';

const UINPUT_SETUP_BYTES = 92;
const UINPUT_ABS_SETUP_BYTES = 28;
const INPUT_EVENT_BYTES = 24;
const TIMESTAMP_BYTES = 16;
const MAX_NAME_BYTES = 79;

/** Packs `struct uinput_setup`. */
export function packDeviceSetup({ identity, name }: InputDeviceDescriptor): Buffer {
  const struct = Buffer.alloc(UINPUT_SETUP_BYTES);
  struct.writeUInt16LE(identity.busType, 0);
  struct.writeUInt16LE(identity.vendor, 2);
  struct.writeUInt16LE(identity.product, 4);
  struct.writeUInt16LE(identity.version, 6);
  struct.write(name, 8, MAX_NAME_BYTES);
  return struct;
}

/** Packs `struct uinput_abs_setup`. */
export function packAxisSetup(axis: AbsoluteAxisRange): Buffer {
  const struct = Buffer.alloc(UINPUT_ABS_SETUP_BYTES);
  struct.writeUInt16LE(axis.code, 0);
  struct.writeInt32LE(axis.minimum, 8);
  struct.writeInt32LE(axis.maximum, 12);
  struct.writeInt32LE(axis.fuzz, 16);
  struct.writeInt32LE(axis.flat, 20);
  return struct;
}

/** Packs one `struct input_event` per event, then SYN_REPORT, which is all zeros. */
export function packEventReport(events: readonly InputEvent[]): Buffer {
  const report = Buffer.alloc((events.length + 1) * INPUT_EVENT_BYTES);
  events.forEach(({ type, code, value }, index) => {
    const offset = index * INPUT_EVENT_BYTES + TIMESTAMP_BYTES;
    report.writeUInt16LE(type, offset);
    report.writeUInt16LE(code, offset + 2);
    report.writeInt32LE(value, offset + 4);
  });
  return report;
}
