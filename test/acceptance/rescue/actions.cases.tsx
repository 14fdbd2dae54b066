import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests, stubAgentResponse } from '../../support/agent/agentRequests';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { findEnabledButton, openTab, pressButton } from '../../support/app/userActions';

async function renderActions(prepareHome = undefined) {
  const listActionRequests = recordAgentRequests('/v1/actions/');
  const app = await renderPairedApp({ initialTab: 'Actions', prepareHome });

  /** Any earlier request has reached the agent when this later one completes. */
  async function completeDesktopSwitch() {
    await pressButton('Switch to Desktop');
    await pressButton('Go to Desktop');
    await screen.findByText('Living room is on the desktop');
  }

  return { ...app, listActionRequests, completeDesktopSwitch };
}

test('powers the box off after both confirmations', async () => {
  const { simulatedBox } = await renderActions();

  await pressButton('Power off');
  await pressButton('Continue');
  await pressButton('Yes, power off');

  expect(await screen.findByText('Living room has powered off')).toBeOnTheScreen();
  await waitFor(() => expect(simulatedBox.power.state).toBe('off'));
});

test('names the box and the running game in the confirmation', async () => {
  await renderActions((home) => home.pc.steam.startGame(getSimulatedAppId('Ember Ridge')));

  await pressButton('Reboot');

  expect(await screen.findByText('Reboot Living room?')).toBeOnTheScreen();
  expect(screen.getByText(/Ember Ridge is running\. Unsaved progress/)).toBeOnTheScreen();
});

test('sends one request for a double tap on the confirmation', async () => {
  const { listActionRequests } = await renderActions();
  await pressButton('Switch to Desktop');
  const confirmButton = await findEnabledButton('Go to Desktop');

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await screen.findByText('Living room is on the desktop');
  expect(listActionRequests()).toEqual(['/v1/actions/switch-to-desktop']);
});

test('reports denied permission with its fix and does not resend the request', async () => {
  const { listActionRequests } = await renderActions((home) =>
    home.pc.systemd.setPolkitDenied(true),
  );

  await pressButton('Sleep');
  await pressButton('Put to sleep');

  expect(await screen.findByText(/^Sleep: .* Run armrest-agent setup/)).toBeOnTheScreen();
  expect(listActionRequests()).toEqual(['/v1/actions/suspend']);
});

test('does not resend an action that failed offline when Wi-Fi returns', async () => {
  const { home, completeDesktopSwitch, simulatedBox } = await renderActions();
  await pressButton('Power off');
  await pressButton('Continue');
  home.conditions.setState({ isOffline: true });
  await pressButton('Yes, power off');
  await screen.findByText(/^Power off: Can't reach the box/);

  home.conditions.setState({ isOffline: false });
  await completeDesktopSwitch();

  expect(simulatedBox.systemd.getRecordedActions()).toEqual(['switch-to-desktop']);
});

test('shows the progress of a slow action and keeps Reboot enabled', async () => {
  let finishSwitcher;
  const switcherResult = new Promise((resolve) => (finishSwitcher = resolve));
  await renderActions((home) =>
    home.pc.machine.installProgram('steamos-session-select', () => switcherResult),
  );

  await pressButton('Switch to Desktop');
  await pressButton('Go to Desktop');

  const row = await screen.findByRole('button', { name: 'Switch to Desktop', busy: true });
  await waitFor(() => expect(row).toHaveTextContent(/can take a minute[1-9]\d* s/));
  expect(row).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reboot' })).toBeEnabled();

  finishSwitcher({ exitCode: 1 });
  expect(await findEnabledButton('Switch to Desktop')).not.toBeBusy();
});

test('reports a phone-side disconnect when the app is backgrounded during an action', async () => {
  const runSwitcher = jest.fn(() => new Promise(() => {}));
  await renderActions((home) =>
    home.pc.machine.installProgram('steamos-session-select', runSwitcher),
  );
  await pressButton('Switch to Desktop');
  await pressButton('Go to Desktop');
  await waitFor(() => expect(runSwitcher).toHaveBeenCalled());

  setAppState('background');
  setAppState('active');

  expect(await screen.findByText(/^Switch to Desktop: Your phone disconnected/)).toBeOnTheScreen();
});

test('shows a message when the box is already in the requested state', async () => {
  await renderActions();

  await pressButton('Return to Game Mode');
  await pressButton('Go to Game Mode');

  expect(await screen.findByText('Living room is already in Game Mode')).toBeOnTheScreen();
});

test('a long-press on Big Picture closes it in a desktop session', async () => {
  const { user, listActionRequests } = await renderActions((home) =>
    home.pc.systemd.setSession('desktop'),
  );

  await user.longPress(await findEnabledButton('Big Picture'), { duration: 700 });
  await pressButton('Close Big Picture');

  await waitFor(() => expect(listActionRequests()).toEqual(['/v1/actions/close-big-picture']));
});

test("Big Picture's accessibility action offers the session switch in Game Mode", async () => {
  await renderActions();

  fireEvent(await findEnabledButton('Big Picture'), 'accessibilityAction');

  expect(await screen.findByText('Switch Living room to Desktop?')).toBeOnTheScreen();
});

test('disables an unsupported action with its reason, checked again for a new session', async () => {
  const { simulatedBox } = await renderActions();
  await findEnabledButton('Return to Game Mode');

  simulatedBox.machine.removeProgram('steamos-session-select');
  simulatedBox.systemd.setSession('desktop');

  const row = await screen.findByRole('button', { name: 'Return to Game Mode', disabled: true });
  expect(row).toHaveTextContent(/This box has no Game Mode/);
});

test('disables the actions of a revoked box', async () => {
  const { simulatedBox } = await renderActions();
  await findEnabledButton('Reboot');

  simulatedBox.revokeAllDevices();

  expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reboot' })).toBeDisabled();
});

test('shows the usual actions disabled when the tab first opens offline', async () => {
  const { home } = await renderPairedApp();
  home.conditions.setState({ isOffline: true });
  await screen.findByText('Connect to your home network');

  await openTab('Actions');

  expect(await screen.findByRole('button', { name: 'Reboot' })).toBeDisabled();
});

test('loads the actions again after a failure', async () => {
  const removeStub = stubAgentResponse('/v1/actions', {});
  await renderActions();
  await screen.findByText("Couldn't load the actions");

  removeStub();
  await pressButton('Retry');

  expect(await findEnabledButton('Reboot')).toBeOnTheScreen();
});

describe('with a newer agent', () => {
  beforeEach(() => {
    stubAgentResponse('/v1/actions', {
      actions: [
        { id: 'update-system', danger: 'safe', isSupported: true },
        { id: 'suspend', danger: 'irreversible', isSupported: true },
      ],
    });
  });

  test('omits an unknown action and keeps the known ones', async () => {
    await renderActions();

    expect(await findEnabledButton('Sleep')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Safe' })).toBeNull();
  });

  test('confirms an action of an unknown danger level twice', async () => {
    await renderActions();

    await pressButton('Sleep');
    await pressButton('Continue');

    expect(await screen.findByText('Really do this on Living room?')).toBeOnTheScreen();
  });
});
