import type { LayoutNames } from '../inputHost.types';

const POINTER_BYTES = 8;

/**
 * Packs `struct xkb_rule_names`, which is five string pointers. The strings follow in the same
 * buffer, so the garbage collector cannot free them while the struct is in use.
 */
export function packRuleNames(
  { layout, variant, options }: LayoutNames,
  getAddress: (buffer: Buffer) => number,
): Buffer {
  const names = ['evdev', 'pc105', layout, variant, options].map((name) => `${name}\0`);
  let nameOffset = names.length * POINTER_BYTES;
  // Memory that belongs to an explicit ArrayBuffer never moves.
  const struct = Buffer.from(new ArrayBuffer(nameOffset + Buffer.byteLength(names.join(''))));
  names.forEach((name, index) => {
    struct.writeBigUInt64LE(BigInt(getAddress(struct) + nameOffset), index * POINTER_BYTES);
    nameOffset += struct.write(name, nameOffset);
  });
  return struct;
}
