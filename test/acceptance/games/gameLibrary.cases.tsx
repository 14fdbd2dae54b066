import {
  DOWNLOADING_GAME,
  getSimulatedAppId,
} from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { HttpConnection } from '@armrest/mobile/src/services/network/httpConnection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests, stubAgentResponse } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab, pressButton, pressButtons } from '../../support/app/userActions';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';

function findButton(name) {
  return screen.findByRole('button', { name });
}

function getTileNames() {
  return screen
    .getAllByHintText('Launches it on the TV')
    .map(({ props }) => props.accessibilityLabel);
}

/** True when two polls have followed the last cover request. */
function isCoverQueueDrained(paths) {
  const lastCoverIndex = paths.findLastIndex((path) => path.includes('/cover'));
  const laterPolls = paths.slice(lastCoverIndex).filter((path) => path.startsWith('/v1/telemetry'));
  return lastCoverIndex !== -1 && laterPolls.length >= 2;
}

async function renderLibrary(options = {}) {
  const app = await renderPairedApp({ initialTab: 'Games', ...options });
  await findButton('Ember Ridge');
  return app;
}

test('lists the most recently played games first', async () => {
  await renderLibrary();

  await findButton('Night Circuit');
  expect(getTileNames().slice(0, 3)).toEqual(['Ember Ridge', 'Tidewalker', 'Night Circuit']);
});

test('keeps the order by name after a restart', async () => {
  const app = await renderLibrary();
  await pressButton('A–Z');

  app.restartApp();
  await openTab('Games');

  await findButton('Café Étoile');
  expect(getTileNames().slice(0, 3)).toEqual(['Amber Outpost', 'Ashen Pines', 'Café Étoile']);
});

test('a search without matches offers the whole library again', async () => {
  const { user } = await renderLibrary();
  await user.paste(screen.getByLabelText('Search games and launchers'), 'zzz');

  await pressButton('Show all');

  expect(await findButton('Ember Ridge')).toBeOnTheScreen();
});

test('a tap shows the toast and starts the game', async () => {
  const { simulatedBox } = await renderLibrary();

  fireEvent.press(await findButton('Tidewalker'));

  expect(await screen.findByText('Launching Tidewalker…')).toBeOnTheScreen();
  await findButton('Tidewalker · Playing');
  expect(simulatedBox.steam.getRunningAppId()).toBe(getSimulatedAppId('Tidewalker'));
});

test('a double tap sends one launch request', async () => {
  await renderLibrary();
  const getLaunchRequests = recordAgentRequests('/v1/games/');
  const tile = await findButton('Tidewalker');

  fireEvent.press(tile);
  fireEvent.press(tile);

  await findButton('Tidewalker · Playing');
  expect(getLaunchRequests()).toEqual([`/v1/games/${getSimulatedAppId('Tidewalker')}/launch`]);
});

test('a tap while another game runs offers to quit that game first', async () => {
  await renderLibrary();
  await pressButton('Tidewalker');
  await findButton('Tidewalker · Playing');

  await pressButton('Mosswood');
  await screen.findByText('Quit Tidewalker first?');
  await pressButton('Quit and play');

  expect(await findButton('Mosswood · Playing')).toBeOnTheScreen();
  expect(await findButton('Tidewalker')).toBeOnTheScreen();
});

test('a tap while offline names the network as the cause, not the box', async () => {
  const { home } = await renderLibrary();
  home.conditions.setState({ isOffline: true });
  await screen.findByText('Connect to your home network');

  await pressButton('Tidewalker');

  await waitFor(() => expect(screen.getAllByText('Connect to your home network')).toHaveLength(2));
});

test('shows the progress of a download, then its game', async () => {
  const { simulatedBox } = await renderLibrary();
  await pressButton('A–Z');
  expect(await screen.findByText('12.4 of 31 GB')).toBeOnTheScreen();

  simulatedBox.steam.installGame(DOWNLOADING_GAME);

  expect(await findButton('Low Orbit')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('12.4 of 31 GB')).not.toBeOnTheScreen());
});

test('an unchanged library is not transferred again after a restart', async () => {
  const app = await renderLibrary();
  app.restartApp();
  const spy = jest.spyOn(HttpConnection.prototype, 'sendRequest');
  registerCleanup(() => spy.mockRestore());
  const findCallIndex = () => spy.mock.calls.findIndex(([{ path }]) => path === '/v1/games');

  await openTab('Games');

  await waitFor(() => expect(findCallIndex()).not.toBe(-1));
  expect(await spy.mock.results[findCallIndex()].value).toMatchObject({ statusCode: 304 });
});

test("shows the box's library when the cache cannot be read or written", async () => {
  const { home } = await renderPairedApp();
  home.conditions.setState({ isDatabaseFailing: true });

  await openTab('Games');

  expect(await findButton('Ember Ridge')).toBeOnTheScreen();
});

test('a failed first load names the cause and can be retried', async () => {
  const removeStub = stubAgentResponse('/v1/games', { games: 'none' });
  await renderPairedApp({ initialTab: 'Games' });
  await screen.findByText(/an answer that this app can't read/);
  const retryButton = await findButton('Retry');
  removeStub();

  fireEvent.press(retryButton);

  expect(await findButton('Ember Ridge')).toBeOnTheScreen();
});

test.each([
  ['No games installed', () => undefined],
  ["Steam isn't installed", ({ pc }) => pc.machine.removeProgram('steam')],
])('an empty library shows "%s"', async (expectedTitle, prepareHome) => {
  stubAgentResponse('/v1/games', { games: [] });

  await renderPairedApp({ initialTab: 'Games', prepareHome });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a revoked phone is prompted to pair again above its library', async () => {
  const { simulatedBox } = await renderLibrary();

  simulatedBox.revokeAllDevices();

  expect(await findButton('Pair again')).toBeOnTheScreen();
  expect(await findButton('Ember Ridge')).toBeOnTheScreen();
});

test('500 games stay virtualized, and a tile below the viewport fetches no cover', async () => {
  const getRequests = recordAgentRequests('/v1/');
  await renderLibrary({ prepareHome: ({ pc }) => pc.steam.generateGames(470) });

  await waitUntil(() => isCoverQueueDrained(getRequests()));

  const tileNames = getTileNames();
  const coverCount = screen.queryAllByTestId(/^cover-/, { includeHiddenElements: true }).length;
  expect(tileNames.length).toBeLessThan(150);
  expect(coverCount).toBeLessThan(tileNames.length * 0.75);
});

test('a long press shows the details without launching', async () => {
  const { simulatedBox, user } = await renderLibrary();

  await user.longPress(await findButton('Ember Ridge'));

  expect(await screen.findByText('41 h')).toBeOnTheScreen();
  expect(screen.getByText('74 GB')).toBeOnTheScreen();
  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(simulatedBox.steam.getRunningAppId()).toBeNull();
});

test("Play in a game's details launches it", async () => {
  const { simulatedBox, user } = await renderLibrary();
  await user.longPress(await findButton('Ember Ridge'));

  await pressButton('Play');

  await waitFor(() =>
    expect(simulatedBox.steam.getRunningAppId()).toBe(getSimulatedAppId('Ember Ridge')),
  );
});

test("a running game's details quit it after a confirmation", async () => {
  const { simulatedBox, user } = await renderLibrary({
    prepareHome: ({ pc }) => pc.steam.startGame(getSimulatedAppId('Tidewalker')),
  });

  await user.longPress(await findButton('Tidewalker · Playing'));
  await pressButtons('Quit', 'Quit game');

  expect(await screen.findByText('Tidewalker has quit')).toBeOnTheScreen();
  expect(simulatedBox.steam.getRunningAppId()).toBeNull();
});

test("opens the whole download queue, with the active download's speed and time left", async () => {
  const { simulatedBox } = await renderLibrary();
  simulatedBox.steam.logDownloadRate();
  simulatedBox.steam.queueDownloads(3);

  await pressButton('2 more downloads');

  expect(await screen.findByText('Apex Sunset')).toBeOnTheScreen();
  expect(screen.getByText(/^12 MB\/s · about 2\d min left$/)).toBeOnTheScreen();
});

test('"All games" opens the library while Launchers shows a search', async () => {
  const { user } = await renderLibrary();
  await openTab('Launchers');
  await user.paste(screen.getByLabelText('Search games and launchers'), 'kodi');
  await openTab('Dashboard');

  await pressButton('All games');

  expect(await screen.findByText('Recently played')).toBeOnTheScreen();
});
