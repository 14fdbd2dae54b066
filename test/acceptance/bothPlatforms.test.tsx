import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../support/agent/agentRequests';
import { installHardwareBack } from '../support/app/hardwareBack';
import { renderApp, renderPairedApp } from '../support/app/renderApp';
import { renderController } from '../support/app/renderController';
import { renderEndedTrial } from '../support/app/renderEndedTrial';
import { buildMessages, getListedMessages, renderNumberedLog } from '../support/app/renderLogs';
import { touchControl, waitForController } from '../support/app/touches';
import {
  enterPin,
  findEnabledButton,
  openTab,
  pressButton,
  pressButtons,
} from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

test('acceptance 1: a fresh install shows Welcome with Scan QR and Enter PIN', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter PIN' })).toBeOnTheScreen();
});

test('acceptance 2: the correct PIN leads to a Dashboard with telemetry', async () => {
  await renderApp();
  await pressButton('Enter PIN');

  await enterPin(SIMULATED_PIN);
  await pressButton('Open Dashboard');

  expect(await screen.findByText('3d 4h')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'bazzite' })).toBeOnTheScreen();
});

test('acceptance 3: a wrong PIN shows "Incorrect PIN" and saves no box', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Enter PIN');

  await enterPin('111111');

  expect(await screen.findByText('Incorrect PIN')).toBeOnTheScreen();
  restartApp();
  expect(await screen.findByText('Set up your box')).toBeOnTheScreen();
});

test('acceptance 4: a stopped agent shows the banner with its last-seen time until it restarts', async () => {
  const { simulatedBox, home } = await renderPairedApp();

  await simulatedBox.stopAgent();
  await screen.findByText('Living room is unreachable');
  home.conditions.setState({ clockOffsetMs: 4 * 60_000 });
  expect(await screen.findByText('Last seen 4 min ago')).toBeOnTheScreen();

  await simulatedBox.startAgent();
  await screen.findByText(/^Online/);
  expect(screen.queryByText('Living room is unreachable')).not.toBeOnTheScreen();
});

test('acceptance 5: with mDNS blocked the box is online and Diagnostics shows the fallback IP', async () => {
  const { simulatedBox } = await renderController({
    prepareHome: (home) => home.network.setMdnsBlocked(true),
  });

  await pressButton('Diagnostics');

  expect(await screen.findByText('Fallback IP')).toBeOnTheScreen();
  expect(screen.getByText(simulatedBox.ip, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('acceptance 6: cancelling the second Power off confirmation sends no request', async () => {
  const listActionRequests = recordAgentRequests('/v1/actions/');
  await renderPairedApp({ initialTab: 'Actions' });
  await pressButtons('Power off', 'Continue');
  await findEnabledButton('Yes, power off');

  await pressButton('Cancel');

  // Any earlier request has reached the agent when this later one completes.
  await pressButtons('Switch to Desktop', 'Go to Desktop');
  await screen.findByText('Living room is on the desktop');
  expect(listActionRequests()).toEqual(['/v1/actions/switch-to-desktop']);
});

test('acceptance 7: a confirmed session restart runs once and shows a success toast', async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });

  await pressButtons('Restart display session', 'Restart session');

  expect(await screen.findByText('Display session restarted on Living room')).toBeOnTheScreen();
  expect(simulatedBox.systemd.getRecordedActions()).toEqual(['restart-display-session']);
});

test('acceptance 8: a session change releases a held A, and new input works', async () => {
  const { input, simulatedBox } = await renderController();
  touchControl('Left stick').moveBy(80, 0);
  touchControl('A');
  await waitUntil(() => input.getPadState().pressedButtons.includes('A'));
  const previousButton = screen.getByLabelText('A');

  simulatedBox.systemd.setSession('desktop');
  await waitFor(() => expect(previousButton).not.toBeOnTheScreen());
  await waitForController();
  expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
  touchControl('B');

  await waitFor(() => expect(input.getPadState().pressedButtons).toEqual(['B']));
});

test('acceptance 9: an added launcher appears in Games, and a deleted one is gone after a restart', async () => {
  const { user, restartApp } = await renderPairedApp({ initialTab: 'Games' });
  await openTab('Launchers');
  await pressButton('Add launcher');
  await user.paste(await screen.findByLabelText('Name'), 'Emulator');
  await user.paste(screen.getByLabelText('Command'), 'retroarch');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Emulator' })).toHaveTextContent(/retroarch/);

  await pressButtons('Edit Emulator', 'Delete Emulator', 'Delete launcher');
  await screen.findByRole('button', { name: 'Add RetroArch' });
  restartApp();
  await openTab('Games');
  await openTab('Launchers');

  await screen.findByText('Ready to add');
  expect(screen.queryByText('Emulator')).not.toBeOnTheScreen();
});

test('acceptance 10: shows the 200 newest lines, and Load older appends 200 earlier', async () => {
  await renderNumberedLog(500);
  expect(getListedMessages()).toEqual(buildMessages(301, 500).reverse());

  await pressButton('Load older');

  await screen.findByPlaceholderText('Filter 400 lines');
  expect(getListedMessages()).toEqual(buildMessages(101, 500).reverse());
});

test('acceptance 11: after 8 days the Paywall replaces the Dashboard', async () => {
  const { restartApp } = await renderEndedTrial();

  restartApp();

  expect(await screen.findByText('Your trial has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Dashboard' })).not.toBeOnTheScreen();
});

test('acceptance 11: Fleet opens from the Paywall', async () => {
  await renderEndedTrial();

  await pressButton('Fleet');

  expect(await screen.findByText('1 online')).toBeOnTheScreen();
});

test('acceptance 11: Restore with a prior purchase unlocks the Dashboard', async () => {
  await renderEndedTrial({ hasPriorPurchase: true });

  await pressButton('Restore purchase');

  expect(await screen.findByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
});

test('acceptance 12: a 401 marks the box revoked and prompts to pair again', async () => {
  const { simulatedBox } = await renderPairedApp();

  simulatedBox.revokeAllDevices();

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});

describe("Android's Back button", () => {
  test('closes a sheet and stays on its screen', async () => {
    const pressHardwareBack = installHardwareBack();
    await renderPairedApp({ initialTab: 'Actions' });
    await pressButton('Power off');
    await findEnabledButton('Continue');

    const isHandled = pressHardwareBack();

    expect(isHandled).toBe(true);
    expect(await findEnabledButton('Reboot')).toBeOnTheScreen();
  });

  test('leaves the large pad only on the second press', async () => {
    const pressHardwareBack = installHardwareBack();
    await renderController();
    await pressButton('Large pad');
    await findEnabledButton('Exit large pad');

    pressHardwareBack();
    await screen.findByText('Go back again to leave the controller');
    expect(screen.getByLabelText('Exit large pad')).toBeOnTheScreen();
    pressHardwareBack();

    expect(await screen.findByRole('tab', { name: 'Gamepad' })).toBeOnTheScreen();
  });
});
