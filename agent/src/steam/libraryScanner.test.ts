import { EventEmitter, once } from 'node:events';
import fileSystem from 'node:fs/promises';
import { pollUntil } from '@armrest/shared';
import { writeHostFiles } from '../testing/createTestHost';
import { formatLibraryFolders } from '../testing/steamFiles';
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
