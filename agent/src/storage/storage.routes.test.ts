import { existsSync, mkdirSync, promises as filePromises, symlinkSync } from 'node:fs';
import { dirname } from 'node:path';
import { resolveHostPath } from '../host/hostFiles';
import { createRouteClient } from '../testing/createRouteClient';
import { buildProcessFiles } from '../testing/processFiles';
import { encodeShortcuts, formatLibraryFolders, formatLocalConfig } from '../testing/steamFiles';
import {
  ACCOUNT_CONFIG,
  buildManifestFile,
  buildReaperProcess,
  createSteamHost,
  listLaunchedCommands,
  STEAM_ROOT,
} from '../testing/steamFixtures';
import { createStorageRoutes } from './storage.routes';

const SD_CARD = '/run/media/deck/My card';
const CACHES = `${STEAM_ROOT}/steamapps/shadercache`;
const COMPATDATA = `${STEAM_ROOT}/steamapps/compatdata`;
const SAVE_PATH = `${COMPATDATA}/10/pfx/slot1.sav`;
const CLEAR_PATH = '/storage/shader-caches/clear';
const SHORTCUT_APP_ID = 3_000_000_000;
const RUNNING_GAME_FILES = buildProcessFiles(buildReaperProcess(50, 10));

function createBox(files = {}) {
  const host = createSteamHost(
    {
      '/usr/bin/steam': '',
      '/proc/self/mountinfo': [
        '30 1 259:8 / /home rw - ext4 /dev/nvme0n1p8 rw',
        '31 1 179:1 / /run/media/deck/My\\040card rw - ext4 /dev/mmcblk0p1 rw',
        `32 30 259:8 /saves ${CACHES}/70/mounted rw - ext4 /dev/nvme0n1p8 rw`,
      ].join('\n'),
      [`${STEAM_ROOT}/steamapps/libraryfolders.vdf`]: formatLibraryFolders([STEAM_ROOT, SD_CARD]),
      ...buildManifestFile(10, 'Alpha', { SizeOnDisk: 5e9 }),
      ...buildManifestFile(20, 'Beta', { SizeOnDisk: 90e9 }),
      ...buildManifestFile(30, 'Gamma', { SizeOnDisk: 7e9 }, SD_CARD),
      [`${ACCOUNT_CONFIG}/localconfig.vdf`]: formatLocalConfig({ 30: { Playtime: 90 } }),
      [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([
        { appid: SHORTCUT_APP_ID, AppName: 'Arcade', Exe: 'arcade' },
      ]),
      [`${CACHES}/10/fozpipelinesv6/cache.foz`]: Buffer.alloc(100),
      [`${CACHES}/20/cache.foz`]: Buffer.alloc(20),
      [SAVE_PATH]: 'progress',
      ...buildProcessFiles({ processId: 40, name: 'steam', environment: { DISPLAY: ':0' } }),
      ...files,
    },
    { readFilesystemUsage: () => Promise.resolve({ usedBytes: 500e9, availableBytes: 0 }) },
  );
  const hasPath = (path) => existsSync(resolveHostPath(host, path));
  return { host, hasPath, client: createRouteClient(createStorageRoutes, host) };
}

afterEach(() => jest.restoreAllMocks());

describe('the listing', () => {
  test("has the home disk's games by default, largest first", async () => {
    expect((await createBox().client.get('/storage')).body).toMatchObject({
      disk: { role: 'home', usedGb: 500, totalGb: 500 },
      games: [
        { name: 'Beta', sizeBytes: 90e9 },
        { name: 'Alpha', sizeBytes: 5e9 },
      ],
    });
  });

  test('has only the games of the requested disk', async () => {
    const { body } = await createBox().client.get(`/storage?mount=${encodeURIComponent(SD_CARD)}`);

    expect(body).toMatchObject({ disk: { role: 'sd-card' }, games: [{ name: 'Gamma' }] });
  });
});

describe('shader caches', () => {
  test('are measured with their subdirectories', async () => {
    expect((await createBox().client.get('/storage/shader-caches')).body).toEqual({
      sizeBytes: 120,
    });
  });

  test('are deleted only on the requested disk', async () => {
    const { client, hasPath } = createBox({ [`${SD_CARD}/steamapps/shadercache/30/a.foz`]: 'abc' });

    const { body } = await client.post(CLEAR_PATH, { mount: SD_CARD });

    expect(body).toEqual({ deletedBytes: 3, skippedAppIds: [] });
    expect([`${SD_CARD}/steamapps/shadercache/30`, `${CACHES}/10`].map(hasPath)).toEqual([
      false,
      true,
    ]);
  });

  test('are kept for a running game', async () => {
    const { client, hasPath } = createBox(RUNNING_GAME_FILES);

    const { body } = await client.post(CLEAR_PATH, {});

    expect(body).toEqual({ deletedBytes: 20, skippedAppIds: [10] });
    expect(hasPath(`${CACHES}/10/fozpipelinesv6/cache.foz`)).toBe(true);
  });

  test.each([
    [`${CACHES}/20/link`, COMPATDATA, '/home', 120],
    [`${CACHES}/40`, `${COMPATDATA}/10`, '/home', 120],
    [`${SD_CARD}/steamapps/shadercache`, COMPATDATA, SD_CARD, 0],
  ])('exclude the target of the link %s', async (linkPath, targetPath, mount, deletedBytes) => {
    const { host, client, hasPath } = createBox();
    mkdirSync(resolveHostPath(host, dirname(linkPath)), { recursive: true });
    symlinkSync(resolveHostPath(host, targetPath), resolveHostPath(host, linkPath));

    const { body } = await client.post(CLEAR_PATH, { mount });

    expect(body).toMatchObject({ deletedBytes });
    expect(hasPath(SAVE_PATH)).toBe(true);
  });

  test.each(['70/mounted/slot1.sav', 'backup/notes.txt'])('exclude %s', async (path) => {
    const { client, hasPath } = createBox({ [`${CACHES}/${path}`]: 'content' });

    await client.post(CLEAR_PATH, {});

    expect(hasPath(`${CACHES}/${path}`)).toBe(true);
  });

  describe.each(['transcoded_video.foz', 'transcoded_audio.foz'])(
    "with Proton's %s",
    (fileName) => {
      const mediaPath = `${CACHES}/10/${fileName}`;

      test('are measured without that file', async () => {
        const { client } = createBox({ [mediaPath]: 'cutscenes' });

        expect((await client.get('/storage/shader-caches')).body).toEqual({ sizeBytes: 120 });
      });

      test('are deleted except for that file', async () => {
        const { client, hasPath } = createBox({ [mediaPath]: 'cutscenes' });

        const { body } = await client.post(CLEAR_PATH, {});

        expect(body).toMatchObject({ deletedBytes: 120 });
        expect([mediaPath, `${CACHES}/10/fozpipelinesv6`].map(hasPath)).toEqual([true, false]);
      });
    },
  );

  test('are deleted after one that fails, and the failure is reported', async () => {
    const { client, hasPath } = createBox();
    jest
      .spyOn(filePromises, 'rm')
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'EROFS' }));

    const { body } = await client.post(CLEAR_PATH, {});

    expect(body).toMatchObject({ errorCode: 'disk_read_only' });
    expect(hasPath(`${CACHES}/20`)).toBe(false);
  });

  test('cannot be selected by an arbitrary path', async () => {
    const { body } = await createBox().client.post(CLEAR_PATH, { mount: STEAM_ROOT });

    expect(body).toMatchObject({ errorCode: 'not_found' });
  });
});

test.each([
  [30, { playTimeS: 5400, sizeBytes: 7e9, disk: { mount: SD_CARD, role: 'sd-card' } }],
  [SHORTCUT_APP_ID, { playTimeS: null, sizeBytes: null, disk: null }],
])('reports the details of app %i', async (appId, expectedDetails) => {
  expect((await createBox().client.get(`/games/${appId}/details`)).body).toEqual(expectedDetails);
});

test('asks Steam to uninstall a game', async () => {
  const { host, client } = createBox();

  await client.post('/games/20/uninstall');

  expect(listLaunchedCommands(host)).toEqual([['steam', 'steam://uninstall/20']]);
});

test.each([
  [10, 'not_allowed'],
  [99, 'not_found'],
  [SHORTCUT_APP_ID, 'unsupported'],
])('refuses to uninstall app %i with %s', async (appId, errorCode) => {
  const { client } = createBox(RUNNING_GAME_FILES);

  expect((await client.post(`/games/${appId}/uninstall`)).body).toMatchObject({ errorCode });
});
