import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { enterPin, findEnabledButton, openTab, pressButton } from '../../support/app/userActions';

const TEN_HOURS_MS = 10 * 60 * 60 * 1000;

test('shows no old game or status on a return after ten hours', async () => {
  const { home } = await renderPairedApp({
    prepareHome: ({ pc }) => pc.steam.startGame(getSimulatedAppId('Tidewalker')),
  });
  await screen.findByText('Now playing');
  setAppState('background');
  await home.pc.power.shutDownTo('asleep');
  home.conditions.setState({ clockOffsetMs: TEN_HOURS_MS });

  setAppState('active');

  expect(screen.getByText('Connecting')).toBeOnTheScreen();
  expect(screen.getByText('Last readings')).toBeOnTheScreen();
  expect(screen.queryByText('Now playing')).not.toBeOnTheScreen();
});

test('an unknown key names both of its causes, which the phone cannot tell apart', async () => {
  const { home } = await renderPairedApp();
  home.network.setMdnsBlocked(true);
  await home.pc.stopAgent();
  home.handheld.ip = home.pc.ip;

  await home.handheld.startAgent();

  expect(await screen.findByText("This box isn't recognized")).toBeOnTheScreen();
  expect(screen.getByText(/reinstalled the agent.*another box has its address/)).toBeOnTheScreen();
});

test('a box whose key has changed offers no Turn on', async () => {
  const { simulatedBox } = await renderPairedApp();

  await simulatedBox.reinstallAgent();

  await screen.findByText("This box isn't recognized");
  expect(screen.queryByRole('button', { name: /^Turn on/ })).not.toBeOnTheScreen();
});

test('Pair again restores a box whose agent was reinstalled', async () => {
  const { simulatedBox } = await renderPairedApp();
  await simulatedBox.reinstallAgent();
  await simulatedBox.openPairing();
  await screen.findByText("This box isn't recognized");

  await pressButton('Pair again');
  await enterPin(SIMULATED_PIN);
  await pressButton("Yes, it's Living room");

  expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
});

test('a box that was reinstalled at another address can be paired again', async () => {
  const { simulatedBox } = await renderPairedApp();
  simulatedBox.ip = '127.0.1.77';
  await simulatedBox.reinstallAgent();
  await simulatedBox.openPairing();
  await screen.findByText(/^An unpaired box called bazzite/);

  await pressButton('Pair again');
  await enterPin(SIMULATED_PIN);
  await pressButton("Yes, it's Living room");

  expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
});

test('an agent whose telemetry fails is reported as on, and keeps its actions', async () => {
  const { simulatedBox } = await renderPairedApp();

  simulatedBox.setTelemetryFailing(true);
  await screen.findByText('The box is on, but sends no readings');
  await openTab('Actions');

  expect(await findEnabledButton('Reboot')).toBeOnTheScreen();
});

test("a tab's header names a fault beside its colour", async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Logs' });

  simulatedBox.revokeAllDevices();

  expect(await screen.findByText('· Revoked')).toBeOnTheScreen();
});
