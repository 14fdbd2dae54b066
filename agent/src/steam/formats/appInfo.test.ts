import { open } from 'node:fs/promises';
import fc from 'fast-check';
import { resolveHostPath } from '../../host/hostFiles';
import { createTestHost, writeHostFiles } from '../../testing/createTestHost';
import { encodeAppInfo, encodeAppInfoShard, type AppInfoFields } from '../../testing/steamFiles';
import { readAppInfoEntries } from './appInfo';

const PROPERTY_OPTIONS = { seed: 8747 };
const PATH = '/appinfo.vdf';

const host = createTestHost();
const appArbitrary = fc.record({
  appId: fc.integer({ min: 1, max: 2 ** 32 - 1 }),
  name: fc.string({ unit: 'grapheme' }).map((text) => text.trim()),
});
const appsArbitrary = fc.uniqueArray(appArbitrary, { selector: (app) => app.appId, minLength: 1 });

async function readApps(bytes: Buffer, requestedApps: { appId: number }[]) {
  writeHostFiles(host, { [PATH]: bytes });
  const file = await open(resolveHostPath(host, PATH));
  const appIds = new Set(requestedApps.map(({ appId }) => appId));
  const entries = await readAppInfoEntries(file, appIds).finally(() => file.close());
  return [...entries].map(([appId, { name }]) => ({ appId, name }));
}

describe.each([
  ['version 28', (apps: AppInfoFields[]) => encodeAppInfo(apps, 28)],
  ['version 29', (apps: AppInfoFields[]) => encodeAppInfo(apps, 29)],
  ['a shard', (apps: AppInfoFields[]) => encodeAppInfoShard(apps)],
])('%s', (_format, encodeApps) => {
  test('reads exactly the requested apps of any file', async () => {
    const property = fc.asyncProperty(appsArbitrary, async (apps) => {
      const requestedApps = apps.filter(({ appId }) => appId % 2 === 1);
      expect(await readApps(encodeApps(apps), requestedApps)).toEqual(requestedApps);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads a file that is larger than the read buffer', async () => {
    const apps = Array.from({ length: 2000 }, (_value, index) => ({
      appId: index + 1,
      name: `Game ${index}`,
    }));

    expect(await readApps(encodeApps(apps), apps)).toEqual(apps);
  });

  test('reads no wrong entry from a file that is truncated at any byte', async () => {
    const property = fc.asyncProperty(appsArbitrary, fc.nat(), async (apps, offset) => {
      const bytes = encodeApps(apps);
      const result = await readApps(bytes.subarray(0, offset % bytes.length), apps).catch(() => []);
      expect(result).toEqual(apps.slice(0, result.length));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
