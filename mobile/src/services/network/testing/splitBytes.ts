/** Splits `bytes` at each of `offsets`, which wrap around, as a network can split a stream. */
export function splitBytes(bytes: Uint8Array, offsets: number[]): Uint8Array[] {
  const startOffsets = [0, ...offsets.map((offset) => offset % (bytes.length + 1))];
  startOffsets.sort((left, right) => left - right);
  return startOffsets.map((offset, index) => bytes.subarray(offset, startOffsets[index + 1]));
}
