import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';

const APP_ID = getSimulatedAppId('Ember Ridge');
const PLAY_TIME_MS = (42 * 60 + 5) * 1000;

function renderRunningGame() {
  return renderPairedApp({
    prepareHome: ({ pc }) => pc.steam.startGame(APP_ID, Date.now() - PLAY_TIME_MS),
  });
}

test('shows the running game with its start and duration', async () => {
  await renderRunningGame();

  expect(await screen.findByText('Ember Ridge')).toBeOnTheScreen();
  expect(screen.getByText(/^Since \d\d:\d\d · 42 min$/)).toBeOnTheScreen();
});

test('the Controller button opens the controller', async () => {
  const { user } = await renderRunningGame();

  await user.press(await screen.findByRole('button', { name: 'Controller' }));

  expect(screen.getByRole('tab', { name: 'Controller' })).toBeSelected();
});

test('a confirmed Quit ends the game', async () => {
  const { simulatedBox, user } = await renderRunningGame();

  await user.press(await screen.findByRole('button', { name: 'Quit' }));
  await user.press(await screen.findByRole('button', { name: 'Quit game' }));

  expect(await screen.findByText('Continue playing')).toBeOnTheScreen();
  expect(simulatedBox.steam.getRunningAppId()).toBeNull();
});

test('a cancelled Quit sends no request', async () => {
  const { user } = await renderRunningGame();
  const getQuitRequests = recordAgentRequests(`/v1/games/${APP_ID}/quit`);

  await user.press(await screen.findByRole('button', { name: 'Quit' }));
  await user.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(getQuitRequests()).toEqual([]);
});

test('a game that runs beside the newest one can be quit', async () => {
  const { simulatedBox, user } = await renderRunningGame();
  simulatedBox.steam.startGame(getSimulatedAppId('Tidewalker'));

  await user.press(await screen.findByRole('button', { name: 'Quit Ember Ridge' }));
  await user.press(await screen.findByRole('button', { name: 'Quit game' }));

  await waitFor(() => expect(screen.queryByText('Ember Ridge')).not.toBeOnTheScreen());
  expect(screen.getByText('Tidewalker')).toBeOnTheScreen();
});
