import fileSystem from 'node:fs/promises';
import { writeHostFiles } from '../testing/createTestHost';
import { encodeAppInfo } from '../testing/steamFiles';
import { createSteamHost, STEAM_ROOT } from '../testing/steamFixtures';
import { AppInfoCache } from './appInfoCache';

const APP_INFO_PATH = `${STEAM_ROOT}/appcache/appinfo.vdf`;
const APPS = [
  { appId: 10, name: 'Alpha' },
  { appId: 20, name: 'Beta' },
];
const MISSING_APP_ID = 30;

async function createSearchedCache() {
  const host = createSteamHost({ [APP_INFO_PATH]: encodeAppInfo(APPS) });
  const cache = new AppInfoCache(host);
  const readEntries = (...appIds: number[]) =>
    cache.readEntries([{ directory: STEAM_ROOT, packaging: 'native' }], appIds);
  await readEntries(10, MISSING_APP_ID);
  return { host, readEntries };
}

afterEach(() => jest.restoreAllMocks());

test('does not search an unchanged file again for a missing id', async () => {
  const { readEntries } = await createSearchedCache();
  const openFile = jest.spyOn(fileSystem, 'open');

  await readEntries(10, MISSING_APP_ID);

  expect(openFile).not.toHaveBeenCalled();
});

test('searches an unchanged file for a new id', async () => {
  const { readEntries } = await createSearchedCache();

  expect((await readEntries(20)).get(20)?.name).toBe('Beta');
});

test('finds a missing id once Steam has added it', async () => {
  const { host, readEntries } = await createSearchedCache();

  writeHostFiles(host, {
    [APP_INFO_PATH]: encodeAppInfo([{ appId: MISSING_APP_ID, name: 'New' }]),
  });

  expect((await readEntries(MISSING_APP_ID)).get(MISSING_APP_ID)?.name).toBe('New');
});
