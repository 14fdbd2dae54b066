import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { readMemoryUsage } from './memory';

test('does not count reclaimable cache as used', () => {
  const host = createTestHost({
    '/proc/meminfo':
      'MemTotal:   16777216 kB\nMemFree:   1048576 kB\nMemAvailable:   12582912 kB\n',
  });

  expect(readMemoryUsage(host)).toEqual({ usedMb: 4096, totalMb: 16_384 });
});

test('returns null when a field is missing', () => {
  expect(readMemoryUsage(createTestHost({ '/proc/meminfo': 'MemTotal: 1024 kB\n' }))).toBeNull();
});

test('reads any sizes that are truncated at any byte correctly or not at all', () => {
  const property = fc.property(fc.nat(1e6), fc.nat(1e6), fc.nat(70), (usedMb, freeMb, length) => {
    const totalMb = usedMb + freeMb;
    const text = `MemTotal: ${totalMb * 1024} kB\nMemAvailable: ${freeMb * 1024} kB\n`;
    const host = createTestHost({ '/proc/meminfo': text.slice(0, length) });

    expect([{ usedMb, totalMb }, null]).toContainEqual(readMemoryUsage(host));
  });

  fc.assert(property, { seed: 1 });
});
