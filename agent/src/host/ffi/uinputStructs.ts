// The structs of linux/uinput.h and linux/input.h on a 64-bit little-endian machine.
import type {
  AbsoluteAxisRange,
  InputDeviceDescriptor,
  InputEvent,
  RumbleEffect,
} from '../inputHost.types';

const UINPUT_SETUP_BYTES = 92;
const UINPUT_ABS_SETUP_BYTES = 28;
const UINPUT_FF_UPLOAD_BYTES = 104;
const UINPUT_FF_ERASE_BYTES = 12;
const INPUT_EVENT_BYTES = 24;
const TIMESTAMP_BYTES = 16;
const MAX_NAME_BYTES = 79;
// The limit of the kernel's ff-memless, which a real Xbox pad uses.
const MAX_EFFECT_COUNT = 16;

/** Packs `struct uinput_setup`. */
export function packDeviceSetup({
  identity,
  name,
  forceFeedbackListener,
}: InputDeviceDescriptor): Buffer {
  const struct = Buffer.alloc(UINPUT_SETUP_BYTES);
  struct.writeUInt16LE(identity.busType, 0);
  struct.writeUInt16LE(identity.vendor, 2);
  struct.writeUInt16LE(identity.product, 4);
  struct.writeUInt16LE(identity.version, 6);
  struct.write(name, 8, MAX_NAME_BYTES);
  struct.writeUInt32LE(forceFeedbackListener ? MAX_EFFECT_COUNT : 0, 88);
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

/** Unpacks an array of `struct input_event`. */
export function unpackEvents(structs: Buffer): InputEvent[] {
  return Array.from({ length: structs.length / INPUT_EVENT_BYTES }, (_, index) => {
    const offset = index * INPUT_EVENT_BYTES + TIMESTAMP_BYTES;
    return {
      type: structs.readUInt16LE(offset),
      code: structs.readUInt16LE(offset + 2),
      value: structs.readInt32LE(offset + 4),
    };
  });
}

/** Packs `struct uinput_ff_upload` with a `retval` of 0. The kernel fills in the effect. */
export function packUploadRequest(requestId: number): Buffer {
  const struct = Buffer.alloc(UINPUT_FF_UPLOAD_BYTES);
  struct.writeUInt32LE(requestId, 0);
  return struct;
}

export function unpackUploadedEffect(struct: Buffer): { effectId: number; effect: RumbleEffect } {
  return {
    effectId: struct.readInt16LE(10),
    effect: {
      durationMs: struct.readUInt16LE(18),
      delayMs: struct.readUInt16LE(20),
      strongMagnitude: struct.readUInt16LE(24),
      weakMagnitude: struct.readUInt16LE(26),
    },
  };
}

/** Packs `struct uinput_ff_erase` with a `retval` of 0. The kernel fills in the effect's id. */
export function packEraseRequest(requestId: number): Buffer {
  const struct = Buffer.alloc(UINPUT_FF_ERASE_BYTES);
  struct.writeUInt32LE(requestId, 0);
  return struct;
}

export function unpackErasedEffectId(struct: Buffer): number {
  return struct.readUInt32LE(8);
}
