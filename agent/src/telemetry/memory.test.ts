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
