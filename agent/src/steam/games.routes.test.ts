import { createAgentContext } from '../agentContext';
import { createRouteClient } from '../testing/createRouteClient';
import { writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { encodeShortcuts } from '../testing/steamFiles';
import {
  ACCOUNT_CONFIG,
  buildManifestFile,
  buildReaperProcess,
  createSteamHost,
  listLaunchedCommands,
  STEAM_ROOT,
} from '../testing/steamFixtures';
import { createGamesRoutes } from './games.routes';

const NATIVE_STEAM = {
  '/usr/bin/steam': '',
  ...buildManifestFile(10, 'Alpha', { LastPlayed: 1_790_000_000 }),
};

function createClient(files: Parameters<typeof createSteamHost>[0]) {
  const host = createSteamHost(files);
  return { host, ...createRouteClient(createGamesRoutes, host) };
}

describe('GET /games', () => {
  test('lists each game with its last play time', async () => {
    const { body } = await createClient(NATIVE_STEAM).get('/games');

    expect(body).toEqual({
      games: [
        { appId: 10, name: 'Alpha', coverUrl: null, lastPlayedAt: '2026-09-21T14:13:20.000Z' },
      ],
    });
  });

  test.each([
    [304, 'is unchanged', {}],
    [200, 'has changed', buildManifestFile(20, 'Beta')],
  ])('responds with %i to the previous ETag when the library %s', async (status, _state, files) => {
    const host = createSteamHost(NATIVE_STEAM);
    const routes = createGamesRoutes(createAgentContext(host));
    const etag = String((await routes.request('/games')).headers.get('ETag'));
    writeHostFiles(host, files);

    const response = await routes.request('/games', { headers: { 'If-None-Match': etag } });

    expect(response.status).toBe(status);
  });
});

describe('GET /downloads', () => {
  const STAGED_FILES = { [`${STEAM_ROOT}/steamapps/downloading/20/data`]: '' };

  test.each([
    ['downloading', 1026, STAGED_FILES],
    ['downloading', 1030, STAGED_FILES],
    ['paused', 1538, STAGED_FILES],
    ['queued', 1026, {}],
  ])('reports progress as %s for StateFlags %i', async (state, StateFlags, files) => {
    const fields = { StateFlags, BytesDownloaded: 5e9, BytesToDownload: 8e9 };
    const client = createClient({ ...files, ...buildManifestFile(20, 'Beta', fields) });

    expect((await client.get('/downloads')).body).toEqual({
      downloads: [{ appId: 20, name: 'Beta', state, downloadedBytes: 5e9, totalBytes: 8e9 }],
    });
  });

  test('omits an update that is only scheduled', async () => {
    const client = createClient(
      buildManifestFile(20, 'Beta', { StateFlags: 6, BytesToDownload: 9 }),
    );

    expect((await client.get('/downloads')).body).toEqual({ downloads: [] });
  });
});

test.each([
  [{ isInstalled: false, isRunning: false }, {}],
  [{ isInstalled: true, isRunning: false }, NATIVE_STEAM],
  [
    { isInstalled: true, isRunning: true },
    { ...NATIVE_STEAM, ...buildProcessFiles({ processId: 5, name: 'steam' }) },
  ],
])('GET /steam reports %j', async (expected, files) => {
  expect((await createClient(files).get('/steam')).body).toEqual(expected);
});

describe('POST /games/:appId/launch', () => {
  test.each([
    ['.local/share/Steam', ['steam']],
    [
      '.var/app/com.valvesoftware.Steam/.local/share/Steam',
      ['flatpak', 'run', 'com.valvesoftware.Steam'],
    ],
    ['snap/steam/common/.local/share/Steam', ['snap', 'run', 'steam']],
  ])('launches a game below ~/%s with its own Steam', async (directory, expectedPrefix) => {
    const { host, post } = createClient({
      '/usr/bin/steam': '',
      '/var/lib/flatpak/app/com.valvesoftware.Steam/current': '',
      '/snap/bin/steam': '',
      ...buildManifestFile(10, 'Alpha', {}, `/home/deck/${directory}`),
    });

    expect((await post('/games/10/launch')).status).toBe(204);
    expect(listLaunchedCommands(host)).toEqual([[...expectedPrefix, 'steam://rungameid/10']]);
  });

  test('does not launch a game that is running', async () => {
    const { host, post } = createClient({
      ...NATIVE_STEAM,
      ...buildProcessFiles(buildReaperProcess(50, 10)),
    });

    expect((await post('/games/10/launch')).status).toBe(204);
    expect(host.runProgram).not.toHaveBeenCalled();
  });

  test('launches a shortcut by its 64-bit game id', async () => {
    const { host, post } = createClient({
      ...NATIVE_STEAM,
      [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([
        { appid: 0x80000001, AppName: 'MAME' },
      ]),
    });

    await post('/games/2147483649/launch');

    expect(listLaunchedCommands(host)).toEqual([
      ['steam', `steam://rungameid/${String(0x80000001_02000000n)}`],
    ]);
  });

  test.each([
    ['11', 'not_found'],
    ['0', 'invalid_request'],
    ['1e1', 'invalid_request'],
    ['0xA', 'invalid_request'],
    ['10%2F%2F-console', 'invalid_request'],
    ['4294967296', 'invalid_request'],
  ])('rejects the id %s with %s', async (appId, errorCode) => {
    const { host, post } = createClient(NATIVE_STEAM);

    expect((await post(`/games/${appId}/launch`)).body).toMatchObject({ errorCode });
    expect(host.runProgram).not.toHaveBeenCalled();
  });

  test('responds with unsupported when only the files of an uninstalled Steam remain', async () => {
    const { post } = createClient(buildManifestFile(10, 'Alpha'));

    expect((await post('/games/10/launch')).body).toMatchObject({ errorCode: 'unsupported' });
  });
});
