import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { seedPinFailures } from '../../support/agent/seedPinFailures';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import {
  enterPin,
  findEnabledButton,
  pressButton,
  pressButtons,
} from '../../support/app/userActions';

const INCORRECT_PIN = '111111';

async function renderPinEntry(options = {}) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', { name: 'Enter PIN' }));
  return app;
}

async function typeAddress(user, address) {
  await user.press(await screen.findByRole('button', { name: 'Enter address' }));
  await user.paste(screen.getByLabelText('Box name or IP address'), address);
}

async function renderAfterIncorrectPins(failureCount: number) {
  const app = await renderPinEntry({
    prepareHome: ({ pc }) => seedPinFailures(pc, failureCount - 1),
  });
  await enterPin(INCORRECT_PIN);
  return app;
}

test('keeps the box and its chosen name across a restart', async () => {
  const { user, restartApp } = await renderPinEntry();
  await enterPin(SIMULATED_PIN);
  await user.paste(await screen.findByLabelText('Name'), '  Wohnzimmer  🎮 ');
  await user.press(screen.getByRole('button', { name: 'Open Dashboard' }));
  await screen.findByText(/^Online/);

  restartApp();

  expect(await screen.findByRole('heading', { name: 'Wohnzimmer 🎮' })).toBeOnTheScreen();
});

test("names the box's full disk, and accepts the same PIN once there is space", async () => {
  const { home } = await renderPinEntry();
  home.pc.machine.writeErrorCode = 'ENOSPC';
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/^The box's disk is full/);

  home.pc.machine.writeErrorCode = null;
  await enterPin(SIMULATED_PIN);

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('with several boxes, accepts a PIN only for the one that the user chooses', async () => {
  const { user } = await renderPinEntry({ prepareHome: (home) => home.startBox(home.handheld) });

  await screen.findByText('Choose your box, then enter its PIN');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await user.press(screen.getByRole('radio', { name: 'steamdeck' }));
  await screen.findByText('PIN shown by steamdeck');
  await enterPin(SIMULATED_PIN);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('steamdeck');
});

test('pairs with a pasted PIN that holds a space', async () => {
  const { user } = await renderPinEntry();
  jest.mocked(getStringAsync).mockResolvedValue(SIMULATED_PIN.replace(/^.../, '$& '));

  await user.press(screen.getByRole('button', { name: 'Paste PIN' }));

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('reports an expired PIN after five minutes', async () => {
  const { simulatedBox } = await renderPinEntry();
  simulatedBox.clockOffsetMs = 5 * 60_000;

  await enterPin(SIMULATED_PIN);

  expect(await screen.findByText(/That PIN has expired/)).toBeOnTheScreen();
});

test('shows the lock at the fifth incorrect PIN, and keeps it for that box', async () => {
  const { user } = await renderAfterIncorrectPins(5);
  await screen.findByText(/Too many wrong PINs/);

  await pressButtons('Go back', 'Enter PIN');
  await user.press(await screen.findByRole('radio', { name: 'bazzite' }));

  expect(screen.getByText(/Too many wrong PINs/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('counts the lock down by the clock, which also runs in the background', async () => {
  const { home } = await renderAfterIncorrectPins(5);
  await screen.findByText(/Too many wrong PINs/);

  home.conditions.setState({ clockOffsetMs: 31_000 });
  await screen.findByText(/Try again in [12]\d s/);
  home.conditions.setState({ clockOffsetMs: 60_000 });

  expect(await findEnabledButton('1')).toBeOnTheScreen();
});

test('keeps the warning about the last attempt while the next PIN is typed', async () => {
  await renderAfterIncorrectPins(14);
  await screen.findByText('Incorrect PIN');

  await enterPin('4');

  expect(screen.getByText(/^One try left/)).toBeOnTheScreen();
});

test('keeps the preselected box when another appears while the PIN is typed', async () => {
  const { home } = await renderPinEntry();
  await screen.findByText('PIN shown by bazzite');
  await enterPin(SIMULATED_PIN.slice(0, 3));

  await act(() => home.startBox(home.handheld));
  await enterPin(SIMULATED_PIN.slice(3));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('bazzite');
});

test('keeps the selected box when its mDNS record expires', async () => {
  const { home } = await renderPinEntry();
  await screen.findByText('PIN shown by bazzite');
  await enterPin('4');

  act(() => home.network.setMdnsBlocked(true));

  expect(screen.getByRole('radio', { name: 'bazzite' })).toBeChecked();
});

test('lists a paired box with its saved name and a mark', async () => {
  await renderPairedApp();

  await pressButtons('Fleet', 'Add box');

  expect(await screen.findByRole('radio', { name: /Paired/ })).toHaveTextContent(/Living room/);
});

test('Back during pairing cancels it', async () => {
  const { phone, simulatedBox } = await renderPinEntry();
  const { sockets } = phone.platform;
  const connection = await sockets.connectTls({
    host: simulatedBox.ip,
    port: 8747,
    timeoutMs: 5000,
  });
  const closeSocket = jest.spyOn(connection.socket, 'close');
  let finishConnecting;
  jest
    .spyOn(sockets, 'connectTls')
    .mockReturnValueOnce(new Promise((resolve) => (finishConnecting = resolve)));
  await enterPin(SIMULATED_PIN);
  await screen.findByText('Pairing…');

  await pressButton('Go back');
  finishConnecting(connection);

  await waitFor(() => expect(closeSocket).toHaveBeenCalled());
  expect(simulatedBox.agent.listDevices()).toEqual([]);
  expect(screen.getByText('Set up your box')).toBeOnTheScreen();
});

test('keeps the PIN for another try when the box is unreachable', async () => {
  const { user, home } = await renderPinEntry();
  await typeAddress(user, home.handheld.ip);
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/Can't reach the box/);
  await home.startBox(home.handheld);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test.each([
  ['isOffline', 'Connect to your home network'],
  ['isLocalNetworkDenied', 'Local network access is off'],
])('with %s, one notice replaces a connection error', async (conditionName, expectedTitle) => {
  const { user, home } = await renderPinEntry();
  await typeAddress(user, home.handheld.ip);
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/Can't reach the box/);

  setAppState('inactive');
  act(() => home.conditions.setState({ [conditionName]: true }));
  setAppState('active');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText(/Can't reach the box|No box found yet/)).not.toBeOnTheScreen();
});

test('reports an invalid address when it is submitted, before any PIN', async () => {
  const { user } = await renderPinEntry();
  await typeAddress(user, '192.168.1');

  fireEvent(screen.getByLabelText('Box name or IP address'), 'submitEditing');

  expect(screen.getByText(/doesn't look like a name or an IP address/)).toBeOnTheScreen();
});

test('keeps the PIN for another try after the address is corrected', async () => {
  const { user } = await renderPinEntry();
  await typeAddress(user, 'bazite');
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/No box with that name was found/);

  await user.paste(screen.getByLabelText('Box name or IP address'), ' https://Bazzite.local./ ');
  await pressButton('Retry');

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('links to the system settings when local network access is denied', async () => {
  const { user, home } = await renderPinEntry({
    prepareHome: ({ conditions }) => conditions.setState({ isLocalNetworkDenied: true }),
  });

  await user.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(home.conditions.getState().isLocalNetworkDenied).toBe(false);
});
