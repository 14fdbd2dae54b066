import { remotePlayHostListSchema } from '@armrest/shared';
import { createRouteClient } from '../testing/createRouteClient';
import { buildProcessFiles } from '../testing/processFiles';
import {
  buildAppInfoShards,
  encodeAppInfo,
  formatConnectionLogLine,
  formatRemoteClients,
} from '../testing/steamFiles';
import {
  buildManifestFile,
  createSteamHost,
  LIBRARY_CACHE,
  listLaunchedCommands,
  STEAM_ROOT,
} from '../testing/steamFixtures';
import { createRemotePlayRoutes } from './remotePlay.routes';

const STEAM_START_TIME_S = 1_790_000_000;
const STUDY_PC = { id: '18446744073709551615', name: 'Study (upstairs)', appIds: [10, 20, 228980] };
const LOG_PATH = `${STEAM_ROOT}/logs/remote_connections.txt`;
const APP_INFO_PATH = `${STEAM_ROOT}/appcache/appinfo.vdf`;
const APPS = [
  { appId: 5, name: 'Unrelated' },
  { appId: 10, name: 'Älpha' },
  { appId: 20, name: 'Proton 11.0', type: 'Tool' },
];

function formatEvent(isConnected: boolean, secondsAfterSteamStart: number): string {
  const timeMs = (STEAM_START_TIME_S + secondsAfterSteamStart) * 1000;
  return formatConnectionLogLine(STUDY_PC, isConnected, timeMs);
}

function createClient(files: Parameters<typeof createSteamHost>[0] = {}) {
  const host = createSteamHost({
    '/usr/bin/steam': '',
    '/proc/stat': `btime ${STEAM_START_TIME_S}\n`,
    ...buildProcessFiles({ processId: 5, name: 'steam' }),
    [`${STEAM_ROOT}/config/remoteclients.vdf`]: formatRemoteClients([STUDY_PC]),
    [LOG_PATH]: formatEvent(true, 10),
    ...files,
  });
  const { get, post } = createRouteClient(createRemotePlayRoutes, host);
  const readFirstHost = async () =>
    remotePlayHostListSchema.parse((await get('/remote-play/hosts')).body).hosts[0];
  return { host, post, readFirstHost };
}

test("lists a host's games with their names, covers and installation states", async () => {
  const { readFirstHost } = createClient({
    ...buildManifestFile(10, 'Alpha'),
    [`${LIBRARY_CACHE}/20/library_600x900.jpg`]: 'image',
  });

  expect(await readFirstHost()).toEqual({
    id: STUDY_PC.id,
    name: STUDY_PC.name,
    online: true,
    games: [
      { appId: 10, name: 'Alpha', coverUrl: null, isInstalledOnBox: true },
      { appId: 20, name: null, coverUrl: expect.stringContaining('/20/'), isInstalledOnBox: false },
    ],
  });
});

test.each([28, 29] as const)('takes names and tools from app info version %i', async (version) => {
  const { readFirstHost } = createClient({ [APP_INFO_PATH]: encodeAppInfo(APPS, version) });

  expect((await readFirstHost())?.games).toMatchObject([{ appId: 10, name: 'Älpha' }]);
});

test('prefers sharded app info to the single file that an older Steam left', async () => {
  const { readFirstHost } = createClient({
    [APP_INFO_PATH]: encodeAppInfo([{ appId: 10, name: 'Working title' }]),
    ...buildAppInfoShards(STEAM_ROOT, APPS),
  });

  expect((await readFirstHost())?.games).toMatchObject([{ appId: 10, name: 'Älpha' }]);
});

test.each([
  ['truncated', encodeAppInfo(APPS).subarray(0, 100)],
  ['of an unknown version', Buffer.alloc(64, 0xff)],
  ['empty', ''],
])('lists games without names when the app info is %s', async (_description, content) => {
  const { readFirstHost } = createClient({ [APP_INFO_PATH]: content });

  expect((await readFirstHost())?.games).toMatchObject([{ name: null }, { name: null }]);
});

test.each([
  [true, 'it reconnected', { [LOG_PATH]: formatEvent(false, 10) + formatEvent(true, 20) }],
  [
    true,
    'the log was rotated since it connected',
    { [LOG_PATH.replace('.txt', '.previous.txt')]: formatEvent(true, 10), [LOG_PATH]: '' },
  ],
  [false, 'it disconnected', { [LOG_PATH]: formatEvent(true, 10) + formatEvent(false, 20) }],
  [false, 'it connected to an earlier Steam process', { [LOG_PATH]: formatEvent(true, -60) }],
  [false, 'it never connected', { [LOG_PATH]: '' }],
  [false, 'Steam has exited', buildProcessFiles({ processId: 5, name: 'steam', state: 'Z' })],
])('reports online=%s when %s', async (online, _description, files) => {
  expect(await createClient(files).readFirstHost()).toMatchObject({ online });
});

test('starts a stream by launching the game in Steam', async () => {
  const { host, post } = createClient();

  expect((await post(`/remote-play/hosts/${STUDY_PC.id}/stream`, { appId: 20 })).status).toBe(204);
  expect(listLaunchedCommands(host)).toEqual([['steam', 'steam://rungameid/20']]);
});

test.each([
  ['an offline host', 'unsupported', STUDY_PC.id, 20, { [LOG_PATH]: formatEvent(false, 10) }],
  ['an unknown host', 'not_found', '7', 20, {}],
  ['a game that the host lacks', 'not_found', STUDY_PC.id, 30, {}],
  ['an id that is text', 'invalid_request', STUDY_PC.id, '20//-console', {}],
])('rejects %s with %s', async (_description, errorCode, hostId, appId, files) => {
  const { host, post } = createClient(files);

  const { body } = await post(`/remote-play/hosts/${hostId}/stream`, { appId });

  expect(body).toMatchObject({ errorCode });
  expect(host.runProgram).not.toHaveBeenCalled();
});
