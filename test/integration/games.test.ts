import { BAZZITE_PC, DOCKED_HANDHELD } from '@armrest/dev/simulatedBox/boxProfiles';
import {
  DOWNLOADING_GAME,
  getSimulatedAppId,
} from '@armrest/dev/simulatedBox/steam/simulatedGames';
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchDownloads } from '@armrest/mobile/src/services/agent/api/games.api';
import { quitLauncher, runLauncher } from '@armrest/mobile/src/services/agent/api/launchers.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import {
  gameListSchema,
  launcherListSchema,
  remotePlayHostListSchema,
  steamStatusSchema,
} from '@armrest/shared';
import { startPairedClient } from '../support/agent/startPairedClient';
import { installVirtualClock } from '../support/virtualClock';

beforeEach(installVirtualClock);

async function fetchGames(client: AgentClient) {
  return (await client.requestJson({ method: 'GET', path: '/v1/games' }, gameListSchema)).games;
}

async function fetchRemoteHosts(client: AgentClient) {
  const path = '/v1/remote-play/hosts';
  return (await client.requestJson({ method: 'GET', path }, remotePlayHostListSchema)).hosts;
}

async function fetchNowPlaying(client: AgentClient) {
  return (await fetchTelemetry(client, [])).nowPlaying;
}

test.each([
  [30, BAZZITE_PC],
  [13, DOCKED_HANDHELD],
])('lists %i games from both libraries and the shortcuts', async (gameCount, profile) => {
  const { client } = await startPairedClient(profile);

  expect(await fetchGames(client)).toHaveLength(gameCount);
});

test('finds a cover for all but two games', async () => {
  const { client, simulatedBox } = await startPairedClient();
  await simulatedBox.steam.writeCovers();

  const games = await fetchGames(client);

  expect(games.filter(({ coverUrl }) => coverUrl === null)).toHaveLength(2);
});

test('serves the image at coverUrl over the pinned connection', async () => {
  const { client, simulatedBox } = await startPairedClient();
  await simulatedBox.steam.writeCovers();
  const [game] = await fetchGames(client);

  const { body } = await client.sendRequest({ method: 'GET', path: String(game?.coverUrl) });

  expect(Buffer.from(body).toString('latin1')).toMatch(/^\x89PNG.*IEND.{4}$/s);
});

test('follows an installation and a removal', async () => {
  const { client, simulatedBox } = await startPairedClient();
  await fetchGames(client);

  simulatedBox.steam.installGame(DOWNLOADING_GAME);
  simulatedBox.steam.removeGame(getSimulatedAppId('Mosswood'));

  const names = (await fetchGames(client)).map(({ name }) => name);
  expect(names).toContain('Low Orbit');
  expect(names).not.toContain('Mosswood');
});

test('lists 2,000 more games with their covers', async () => {
  const { client, simulatedBox } = await startPairedClient();
  simulatedBox.steam.generateGames(2000);

  const games = await fetchGames(client);

  expect(games.filter(({ coverUrl }) => coverUrl !== null)).toHaveLength(2000);
});

test('reports the current progress of the active download', async () => {
  const { client, simulatedBox } = await startPairedClient();
  await fetchGames(client);
  simulatedBox.steam.setDownloadedBytes(20e9);

  expect(await fetchDownloads(client)).toMatchObject([
    { name: 'Low Orbit', state: 'downloading', downloadedBytes: 20e9, totalBytes: 31e9 },
  ]);
});

test('reports a download that was paused in Steam', async () => {
  const { client, simulatedBox } = await startPairedClient();

  simulatedBox.steam.setDownloadPaused(true);

  expect(await fetchDownloads(client)).toMatchObject([{ name: 'Low Orbit', state: 'paused' }]);
});

test.each(['Tidewalker', 'Pixel Arcade'])('shows %s as playing after its launch', async (title) => {
  const { client } = await startPairedClient();

  await client.sendRequest({
    method: 'POST',
    path: `/v1/games/${getSimulatedAppId(title)}/launch`,
  });

  expect(await fetchNowPlaying(client)).toMatchObject({ title });
});

test('quits a game and leaves Steam running', async () => {
  const { client, simulatedBox } = await startPairedClient();
  const appId = getSimulatedAppId('Tidewalker');
  simulatedBox.steam.startGame(appId);

  await client.sendRequest({ method: 'POST', path: `/v1/games/${appId}/quit` });

  const status = await client.requestJson({ method: 'GET', path: '/v1/steam' }, steamStatusSchema);
  expect(simulatedBox.steam.getRunningAppId()).toBeNull();
  expect(status.isRunning).toBe(true);
});

test('shows no game after the session changes', async () => {
  const { client, simulatedBox } = await startPairedClient();
  simulatedBox.steam.startGame(getSimulatedAppId('Tidewalker'));

  simulatedBox.systemd.setSession('desktop');

  expect(await fetchNowPlaying(client)).toBeNull();
});

test('suggests the installed launchers', async () => {
  const { client } = await startPairedClient();

  const list = await client.requestJson(
    { method: 'GET', path: '/v1/launchers' },
    launcherListSchema,
  );

  expect(list.launchers.map(({ label }) => label)).toEqual(['RetroArch', 'Kodi', 'Moonlight']);
});

test('names a launcher after its program when the request has no label', async () => {
  const { client } = await startPairedClient();
  const body = { command: 'retroarch' };

  await client.sendRequest({ method: 'POST', path: '/v1/launchers/run', body });

  expect(await fetchNowPlaying(client)).toMatchObject({ title: 'RetroArch' });
});

describe.each(['game', 'desktop'] as const)('a launcher in the %s session', (session) => {
  async function startLauncher() {
    const { client, simulatedBox } = await startPairedClient();
    simulatedBox.systemd.setSession(session);
    await runLauncher(client, 'retroarch', 'Emulator');
    return client;
  }

  test("is playing under the user's label", async () => {
    const client = await startLauncher();

    expect(await fetchNowPlaying(client)).toMatchObject({
      title: 'Emulator',
      launcherCommand: 'retroarch',
    });
  });

  test('can be quit', async () => {
    const client = await startLauncher();

    await quitLauncher(client, 'retroarch');

    expect(await fetchNowPlaying(client)).toBeNull();
  });
});

test('lists the online Remote Play host first', async () => {
  const { client, simulatedBox } = await startPairedClient();

  simulatedBox.steam.setRemoteHostOnline('study-pc', false);
  simulatedBox.steam.setRemoteHostOnline('work-laptop', true);

  expect(await fetchRemoteHosts(client)).toMatchObject([
    { name: 'work-laptop', online: true },
    { name: 'study-pc', online: false },
  ]);
});

test("streams an online host's game", async () => {
  const { client } = await startPairedClient();
  const [host] = await fetchRemoteHosts(client);
  const path = `/v1/remote-play/hosts/${host?.id}/stream`;

  await client.sendRequest({ method: 'POST', path, body: { appId: host?.games[0]?.appId } });

  expect(await fetchNowPlaying(client)).toMatchObject({ title: 'Iron Monsoon' });
});
