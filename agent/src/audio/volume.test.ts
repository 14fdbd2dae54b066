import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { stubPrograms } from '../testing/stubPrograms';
import { readVolume } from './volume';

test('reads back any volume that wpctl prints', async () => {
  const host = createTestHost();
  const suffixes = fc.constantFrom('', ' [MUTED]');
  const property = fc.asyncProperty(fc.nat(1000), suffixes, async (volumePct, suffix) => {
    stubPrograms(host, { wpctl: `Volume: ${(volumePct / 100).toFixed(2)}${suffix}\n` });

    expect(await readVolume(host)).toEqual({ volumePct, isMuted: suffix !== '' });
  });

  await fc.assert(property, { seed: 1 });
});
