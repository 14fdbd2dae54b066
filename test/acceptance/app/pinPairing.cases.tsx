import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { renderApp } from '../../support/app/renderApp';
import { enterPin, findEnabledButton, pressButton } from '../../support/app/userActions';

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

async function lockPairing(home, { platform }) {
  const target = await home.pc.openPairing();
  const attempts = Array.from({ length: 5 }, () => pairWithAgent(platform, target, INCORRECT_PIN));
  await Promise.allSettled(attempts);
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

test('pairs with a typed address', async () => {
  const { user } = await renderPinEntry();

  await typeAddress(user, ' https://Bazzite.local./ ');
  await enterPin(SIMULATED_PIN);

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('pairs with the box chosen in the discovery list', async () => {
  const { user } = await renderPinEntry({ prepareHome: (home) => home.startBox(home.handheld) });

  await user.press(await screen.findByRole('radio', { name: 'steamdeck' }));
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

test('counts down while pairing is locked', async () => {
  await renderPinEntry({ prepareHome: lockPairing });

  await enterPin(SIMULATED_PIN);

  const message = await screen.findByText(/Too many wrong PINs/);
  const initialText = message.props.children;
  await waitFor(() =>
    expect(screen.getByText(/Too many wrong PINs/)).not.toHaveTextContent(initialText),
  );
});

test('ends the countdown when the lock has passed in the background', async () => {
  const { home } = await renderPinEntry({ prepareHome: lockPairing });
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/Too many wrong PINs/);

  home.conditions.setState({ clockOffsetMs: 60_000 });

  expect(await findEnabledButton('1')).toBeOnTheScreen();
});

test('keeps the PIN for another try when the box is unreachable', async () => {
  const { user, home } = await renderPinEntry();
  await typeAddress(user, home.handheld.ip);
  await enterPin(SIMULATED_PIN);
  await screen.findByText(/Can't reach the box/);
  await home.startBox(home.handheld);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('names the cause beside an address that matches no box', async () => {
  const { user } = await renderPinEntry();

  await typeAddress(user, 'office');
  await enterPin(SIMULATED_PIN);

  expect(await screen.findByText(/No box with that name was found/)).toBeOnTheScreen();
});

test('keeps the PIN for another try after the address is corrected', async () => {
  const { user } = await renderPinEntry();
  await typeAddress(user, 'bazite');
  await enterPin(SIMULATED_PIN);

  await user.paste(screen.getByLabelText('Box name or IP address'), 'bazzite');
  await pressButton('Try again');

  expect(await screen.findByText('Box paired')).toBeOnTheScreen();
});

test('Show on TV opens the code page on the box', async () => {
  const { user, simulatedBox } = await renderPinEntry();

  await user.press(await screen.findByRole('button', { name: 'Show on TV' }));

  await screen.findByText('The code is on your TV');
  expect(simulatedBox.machine.recordedCommands.flat()).toContainEqual(
    expect.stringMatching(/^steam:\/\/openurl\//),
  );
});

test('shows the pair command when a running game blocks Show on TV', async () => {
  const { user, simulatedBox } = await renderPinEntry();
  simulatedBox.steam.startGame(getSimulatedAppId('Ember Ridge'));

  await user.press(await screen.findByRole('button', { name: 'Show on TV' }));

  expect(await screen.findByText('armrest-agent pair')).toBeOnTheScreen();
});

test('links to the system settings when local network access is denied', async () => {
  const { user, home } = await renderPinEntry({
    prepareHome: ({ conditions }) => conditions.setState({ isLocalNetworkDenied: true }),
  });

  await user.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(home.conditions.getState().isLocalNetworkDenied).toBe(false);
});
