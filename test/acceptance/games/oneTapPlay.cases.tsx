import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderAppWithTv } from '../../support/app/renderAppWithTv';
import { openTab, pressButton } from '../../support/app/userActions';

const GAME_NAME = 'Tidewalker';
const APP_ID = getSimulatedAppId(GAME_NAME);

async function renderGames(tvOptions = {}) {
  const app = await renderAppWithTv('Games', tvOptions);
  await screen.findByRole('button', { name: GAME_NAME });
  return app;
}

test('a tap while the box is going to sleep waits, wakes it and starts the game', async () => {
  const { home } = await renderGames({ tvName: null });
  // The box accepts the suspend request, but keeps responding until the test suspends it.
  home.pc.machine.removeAllListeners('powerRequested');
  await openTab('Actions');
  await pressButton('Sleep');
  await pressButton('Put to sleep');
  await openTab('Games');

  await pressButton(GAME_NAME);
  await screen.findByText('Waking Living room…');
  await home.pc.power.shutDownTo('asleep');

  await waitFor(() => expect(home.pc.steam.getRunningAppId()).toBe(APP_ID));
  expect(home.pc.power.state).toBe('on');
});

test("marks Google TV's input as unconfirmed and continues", async () => {
  const { home } = await renderGames({ tvName: 'googleTv' });
  home.pc.steam.stopSteam();

  await pressButton(GAME_NAME);

  expect(await screen.findByText('Waiting for Steam…')).toBeOnTheScreen();
  expect(screen.getByText("Sent, but this TV can't confirm it")).toBeOnTheScreen();
});

test('a failed step names its cause, and Skip continues without it', async () => {
  const { home } = await renderGames();
  home.webOsTv.clearPairings();
  await pressButton(GAME_NAME);
  await screen.findByText(/^The TV has forgotten this phone/);

  await pressButton('Skip');

  await waitFor(() => expect(home.pc.steam.getRunningAppId()).toBe(APP_ID));
});

test('a TV that has forgotten the phone leads to its details', async () => {
  const { home } = await renderGames();
  home.webOsTv.clearPairings();
  await pressButton(GAME_NAME);

  await pressButton('Fix it');

  expect(await screen.findByRole('heading', { name: 'LG OLED' })).toBeOnTheScreen();
});

test('a box that revokes the phone during the sequence leads to pairing', async () => {
  const { home } = await renderGames({ tvName: null });
  home.pc.steam.stopSteam();
  await pressButton(GAME_NAME);
  await screen.findByText('Waiting for Steam…');
  home.pc.revokeAllDevices();
  await screen.findByText(/^This phone is no longer paired with the box/);

  await pressButton('Pair again');

  expect(await screen.findByRole('tab', { name: 'Enter PIN' })).toBeSelected();
});

test('the sequence resumes after a moment in the background', async () => {
  const { home } = await renderGames();
  home.pc.steam.stopSteam();
  await pressButton(GAME_NAME);
  await screen.findByText('Waiting for Steam…');

  setAppState('background');
  home.pc.steam.startSteam();
  setAppState('active');

  await waitFor(() => expect(home.pc.steam.getRunningAppId()).toBe(APP_ID));
});
