import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton } from '../../support/app/userActions';

const APP_ID = getSimulatedAppId('Ember Ridge');
const PLAY_TIME_MS = (42 * 60 + 5) * 1000;

function renderRunningGame(playTimeMs = PLAY_TIME_MS) {
  return renderPairedApp({
    prepareHome: ({ pc }) => pc.steam.startGame(APP_ID, Date.now() - playTimeMs),
  });
}

test('shows the running game with its start and duration', async () => {
  await renderRunningGame();

  expect(await screen.findByText('Ember Ridge')).toBeOnTheScreen();
  expect(screen.getByText(/^Since \d\d:\d\d · 42 min$/)).toBeOnTheScreen();
});

test('shows the date of a game that started two days ago', async () => {
  await renderRunningGame(48 * 60 * 60 * 1000);

  expect(await screen.findByText(/^Since [A-Z][a-z]{2} \d+ /)).toBeOnTheScreen();
});

test('the Controller button opens the controller', async () => {
  await renderRunningGame();

  await pressButton('Controller');

  expect(screen.getByRole('tab', { name: 'Controller' })).toBeSelected();
});

test('a confirmed Quit ends the game', async () => {
  const { simulatedBox } = await renderRunningGame();

  await pressButton('Quit');
  await pressButton('Quit game');

  expect(await screen.findByText('Continue playing')).toBeOnTheScreen();
  expect(simulatedBox.steam.getRunningAppId()).toBeNull();
});

test('a cancelled Quit sends no request', async () => {
  await renderRunningGame();
  const getQuitRequests = recordAgentRequests(`/v1/games/${APP_ID}/quit`);

  await pressButton('Quit');
  await pressButton('Cancel');

  expect(getQuitRequests()).toEqual([]);
});

test('a game that runs beside the newest one can be quit', async () => {
  const { simulatedBox } = await renderRunningGame();
  simulatedBox.steam.startGame(getSimulatedAppId('Tidewalker'));

  await pressButton('Quit Ember Ridge');
  await pressButton('Quit game');

  await waitFor(() => expect(screen.queryByText('Ember Ridge')).not.toBeOnTheScreen());
  expect(screen.getByText('Tidewalker')).toBeOnTheScreen();
});
