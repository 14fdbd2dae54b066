import { EventEmitter, once } from 'node:events';
import { renameSync } from 'node:fs';
import fileSystem from 'node:fs/promises';
import { pollUntil } from '@armrest/shared';
import { resolveHostPath } from '../host/hostFiles';
import { writeHostFiles } from '../testing/createTestHost';
import { formatAppManifest, formatLibraryFolders, type VdfTree } from '../testing/steamFiles';
import { buildManifestFile, createSteamHost, STEAM_ROOT } from '../testing/steamFixtures';
import { SteamLibrary } from './steamLibrary';

const NETWORK_MOUNT = '/mnt/nas';
const { stat: readRealStats } = fileSystem;

function createLibraryWithMount() {
  const host = createSteamHost({
    [`${STEAM_ROOT}/steamapps/libraryfolders.vdf`]: formatLibraryFolders([
      STEAM_ROOT,
      NETWORK_MOUNT,
    ]),
    ...buildManifestFile(10, 'Local'),
    ...buildManifestFile(20, 'Remote', {}, NETWORK_MOUNT),
  });
  const library = new SteamLibrary(host);
  const listAppIds = async () => [...(await library.readCatalog()).games.keys()];
  return { host, library, listAppIds };
}

/** Blocks each `stat` below the mount until `unblockMount` is called. */
function blockMount() {
  const mount = new EventEmitter();
  const spy = jest.spyOn(fileSystem, 'stat').mockImplementation(async (path) => {
    if (String(path).includes(NETWORK_MOUNT)) await once(mount, 'unblocked');
    return readRealStats(path);
  });
  return {
    countBlockedCalls: () => mount.listenerCount('unblocked'),
    unblockMount: () => {
      spy.mockRestore();
      mount.emit('unblocked');
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test('lists the other libraries while one is hung', async () => {
  const { listAppIds } = createLibraryWithMount();
  blockMount();

  expect(await listAppIds()).toEqual([10]);
});

test('keeps the known games of a library that hangs later', async () => {
  const { host, listAppIds } = createLibraryWithMount();
  await listAppIds();
  blockMount();

  writeHostFiles(host, buildManifestFile(11, 'New'));

  expect(await listAppIds()).toEqual([10, 11, 20]);
});

test('leaves only one call blocked on a hung library, across rescans', async () => {
  const { host, listAppIds } = createLibraryWithMount();
  const { countBlockedCalls } = blockMount();
  await listAppIds();

  writeHostFiles(host, buildManifestFile(11, 'New'));
  await listAppIds();

  expect(countBlockedCalls()).toBe(1);
});

test('reads a library once it responds again', async () => {
  const { library, listAppIds } = createLibraryWithMount();
  const { unblockMount } = blockMount();
  await listAppIds();

  unblockMount();

  const hasRemoteGame = async () => (await library.readCatalog()).games.has(20);
  expect(await pollUntil(hasRemoteGame, { timeoutMs: 20_000 })).toBe(true);
});

test('lists the library directories without accessing them', async () => {
  const { library } = createLibraryWithMount();
  const { countBlockedCalls } = blockMount();

  expect(await library.listLibraryDirectories()).toEqual([STEAM_ROOT, NETWORK_MOUNT]);
  expect(countBlockedCalls()).toBe(0);
});

describe('during a download in a library of 100 games', () => {
  const DOWNLOAD_FIELDS = { StateFlags: 1026, BytesToDownload: 900 };
  const INSTALLED_APP_IDS = Array.from({ length: 100 }, (_value, index) => 100 + index);

  async function createScannedLibrary() {
    const manifests = INSTALLED_APP_IDS.flatMap((appId) =>
      Object.entries(buildManifestFile(appId, 'Game')),
    );
    const host = createSteamHost({
      ...Object.fromEntries(manifests),
      ...buildManifestFile(500, 'Game', DOWNLOAD_FIELDS),
    });
    const library = new SteamLibrary(host);
    const replaceManifest = (appId: number, fields: VdfTree) => {
      const path = `${STEAM_ROOT}/steamapps/appmanifest_${appId}.acf`;
      writeHostFiles(host, { [`${path}.tmp`]: formatAppManifest(appId, 'Game', fields) });
      renameSync(resolveHostPath(host, `${path}.tmp`), resolveHostPath(host, path));
    };
    return { library, replaceManifest, catalog: await library.readCatalog() };
  }

  test('reports new progress without rebuilding the catalog', async () => {
    const { library, replaceManifest, catalog } = await createScannedLibrary();

    replaceManifest(500, { ...DOWNLOAD_FIELDS, BytesDownloaded: 300 });

    expect(await library.readDownloads()).toMatchObject([{ appId: 500, downloadedBytes: 300 }]);
    expect(await library.readCatalog()).toBe(catalog);
  });

  test('checks only the 16 tracked manifests after a progress write', async () => {
    const { library, replaceManifest } = await createScannedLibrary();
    replaceManifest(500, { ...DOWNLOAD_FIELDS, BytesDownloaded: 300 });
    const readStats = jest.spyOn(fileSystem, 'stat');

    await library.readDownloads();

    expect(readStats.mock.calls.filter(([path]) => String(path).endsWith('.acf'))).toHaveLength(16);
  });

  test('detects an update of a game whose manifest is not tracked', async () => {
    const { library, replaceManifest } = await createScannedLibrary();

    replaceManifest(199, { StateFlags: 1030 });

    expect(await library.readDownloads()).toMatchObject([{ appId: 199 }, { appId: 500 }]);
  });

  test('detects a game that is installed together with a progress write', async () => {
    const { library, replaceManifest } = await createScannedLibrary();

    replaceManifest(500, { ...DOWNLOAD_FIELDS, BytesDownloaded: 300 });
    replaceManifest(600, {});

    expect((await library.readCatalog()).games.has(600)).toBe(true);
  });
});
