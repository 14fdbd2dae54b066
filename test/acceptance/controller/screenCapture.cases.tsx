import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { act, screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { setAppState } from '../../support/app/appLifecycle';
import { MeasuredView } from '../../support/app/MeasuredView';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderController } from '../../support/app/renderController';
import { touchSurface } from '../../support/app/touches';
import { openTab, pressButton } from '../../support/app/userActions';

const PICTURE_LABEL = "The box's screen";

function renderRunningGame() {
  return renderPairedApp({
    prepareHome: ({ pc }) => pc.steam.startGame(getSimulatedAppId('Ember Ridge')),
  });
}

async function showScreen() {
  await pressButton(/^Show screen/);
  await screen.findByLabelText(PICTURE_LABEL);
}

async function countRequestsInFiveSeconds(): Promise<number> {
  const listRequests = recordAgentRequests('/v1/screen');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return listRequests().length;
}

test('captures nothing before a tap', async () => {
  const { simulatedBox } = await renderRunningGame();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(simulatedBox.screen.captureCount).toBe(0);
});

test('the now-playing card refreshes the picture and labels its age', async () => {
  const { simulatedBox } = await renderRunningGame();

  await showScreen();

  expect(screen.getByText(/^\d+ s ago$/)).toBeOnTheScreen();
  await waitFor(() => expect(simulatedBox.screen.captureCount).toBeGreaterThanOrEqual(3));
});

test('stops in another tab, and needs a new tap afterwards', async () => {
  await renderRunningGame();
  await showScreen();

  await openTab('Actions');
  await openTab('Dashboard');

  expect(await countRequestsInFiveSeconds()).toBe(0);
});

test('stops while the picture is scrolled out of sight', async () => {
  await renderRunningGame();
  await showScreen();

  jest
    .spyOn(MeasuredView.prototype, 'measureInWindow')
    .mockImplementation((onMeasured) => onMeasured(0, -300, 320, 180));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await countRequestsInFiveSeconds()).toBe(0);
});

test('stays shown after full screen closes', async () => {
  await renderRunningGame();
  await showScreen();

  await pressButton('Full screen');
  await pressButton('Close full screen');

  expect(await screen.findByRole('button', { name: 'Hide screen' })).toBeOnTheScreen();
});

test('leaving the app in full screen stops the captures', async () => {
  await renderRunningGame();
  await showScreen();
  await pressButton('Full screen');

  setAppState('background');
  setAppState('active');

  expect(await countRequestsInFiveSeconds()).toBe(0);
});

test('full screen states once that the box is unreachable', async () => {
  const { simulatedBox } = await renderRunningGame();
  await showScreen();
  await pressButton('Full screen');

  await simulatedBox.stopAgent();
  await screen.findByText('Living room is unreachable');

  expect(screen.queryByText(/^Can't reach the box/)).toBeNull();
});

test('the black-screen check replaces the picture when the session ends', async () => {
  const { simulatedBox } = await renderPairedApp();
  await pressButton(/^Why is my TV black/);
  await showScreen();

  simulatedBox.systemd.setSession('unknown');

  expect(await screen.findByText(/^The box is drawing nothing/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(PICTURE_LABEL)).toBeNull();
});

test('the picture above the trackpad moves the pointer', async () => {
  const { input } = await renderController();
  await openTab('Trackpad');
  await showScreen();

  touchSurface('screenTrackpad').moveBy(40, 0);

  await waitFor(() => expect(input.getMouseState()).toMatchObject({ x: 60, y: 0 }));
});
