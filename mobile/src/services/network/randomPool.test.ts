import { bytesToHex } from '@noble/hashes/utils.js';
import { takeRandomBytes } from './randomPool';

test('never returns the same bytes twice, across refills', () => {
  const keys = Array.from({ length: 500 }, () => takeRandomBytes(12));

  expect(new Set(keys.map(bytesToHex)).size).toBe(keys.length);
});

test.each([4, 1023, 5000])('returns exactly %i bytes', (byteCount) => {
  expect(takeRandomBytes(byteCount)).toHaveLength(byteCount);
});
