import { randomBytes } from '@noble/hashes/utils.js';

const POOL_BYTES = 1024;

let unusedBytes: Uint8Array = new Uint8Array();

/** Returns cryptographically random bytes, with one native call per `POOL_BYTES`. */
export function takeRandomBytes(byteCount: number): Uint8Array {
  if (unusedBytes.length < byteCount) unusedBytes = randomBytes(Math.max(byteCount, POOL_BYTES));
  const bytes = unusedBytes.subarray(0, byteCount);
  unusedBytes = unusedBytes.subarray(byteCount);
  return bytes;
}
