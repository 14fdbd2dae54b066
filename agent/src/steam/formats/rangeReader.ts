import type { FileHandle } from 'node:fs/promises';

// The event loop serves controller input during each read, so this also bounds the parse time.
const MIN_READ_BYTES = 64 * 1024;
const MAX_READ_BYTES = 4 * 1024 * 1024;

/** Resolves to fewer than `length` bytes at the end of the file. */
export type RangeReader = (offset: number, length: number) => Promise<Buffer>;

/** Reads ahead, so that a sequence of small ranges does not cost one system call each. */
export function createRangeReader(file: FileHandle): RangeReader {
  let chunk = Buffer.alloc(0);
  let chunkOffset = 0;

  return async function readRange(offset, length) {
    if (length < 0 || length > MAX_READ_BYTES) {
      throw new Error(`File range is invalid: offset=${offset} length=${length}`);
    }
    if (offset < chunkOffset || offset + length > chunkOffset + chunk.length) {
      const buffer = Buffer.allocUnsafe(Math.max(length, MIN_READ_BYTES));
      const { bytesRead } = await file.read(buffer, 0, buffer.length, offset);
      chunk = buffer.subarray(0, bytesRead);
      chunkOffset = offset;
    }
    return chunk.subarray(offset - chunkOffset, offset - chunkOffset + length);
  };
}
