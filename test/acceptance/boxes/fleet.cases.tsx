import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButtons } from '../../support/app/userActions';
import { seedPairedBox } from '../../support/phone/seedPhone';

async function pairHandheld(home, phone) {
  await home.startBox(home.handheld);
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
}

/** "Steam Deck" is the active box, and "Living room" the other. */
async function renderFleetOfTwo() {
  const app = await renderPairedApp({ initialScreen: 'Fleet', prepareHome: pairHandheld });
  await screen.findByText('2 online');
  return app;
}

async function openFleetFromDashboard(prepareHome = undefined) {
  const app = await renderPairedApp({ prepareHome });
  await pressButtons('Fleet');
  await screen.findByRole('button', { name: 'Add box' });
  return app;
}

async function deleteBox({ user }, name) {
  await user.press(screen.getByRole('button', { name: `Delete ${name}` }));
  await user.press(await screen.findByRole('button', { name: 'Delete box' }));
}

test('shows the temperature and the running game of a box that is not active', async () => {
  const { simulatedBox } = await renderFleetOfTwo();

  simulatedBox.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - 42.2 * 60_000);

  expect(await screen.findByText('Playing for 42 min')).toBeOnTheScreen();
  expect(screen.getByText('64 °C')).toBeOnTheScreen();
});

test('counts the unreachable and the revoked boxes', async () => {
  const { home } = await renderFleetOfTwo();

  home.handheld.revokeAllDevices();
  await home.pc.stopAgent();

  expect(await screen.findByText('1 unreachable')).toBeOnTheScreen();
  expect(screen.getByText('1 revoked')).toBeOnTheScreen();
});

test('shows every box as unreachable while offline', async () => {
  const { home } = await renderFleetOfTwo();

  home.conditions.setState({ isOffline: true });

  expect(await screen.findByText('2 unreachable')).toBeOnTheScreen();
  expect(screen.getByText('Connect to your home network')).toBeOnTheScreen();
});

test('names denied local network access as the reason for unreachable boxes', async () => {
  const { home } = await renderFleetOfTwo();

  home.conditions.setState({ isLocalNetworkDenied: true });
  await Promise.all(home.boxes.map((box) => box.stopAgent()));

  expect(await screen.findByText('Local network access is off')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
});

test('offers Pair again for an agent that was reinstalled at another address', async () => {
  const { simulatedBox } = await renderFleetOfTwo();
  simulatedBox.ip = '127.0.1.77';

  await simulatedBox.reinstallAgent();

  expect(await screen.findByText(/^An unpaired box called bazzite/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});

test('one tap opens the Dashboard of a box, with nothing of the previous one', async () => {
  const { user } = await openFleetFromDashboard(pairHandheld);

  await user.press(screen.getByRole('button', { name: 'Living room' }));

  expect(await screen.findByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
  expect(screen.queryByText('Battery')).not.toBeOnTheScreen();
});

test('Add box lists a second discovered box without selecting it', async () => {
  await renderPairedApp({ prepareHome: (home) => home.startBox(home.handheld) });

  await pressButtons('Fleet', 'Add box');

  expect(await screen.findByRole('radio', { name: 'steamdeck' })).not.toBeChecked();
});

test('renames a box', async () => {
  const { user } = await renderFleetOfTwo();

  await user.press(screen.getByRole('button', { name: 'Rename Living room' }));
  await user.paste(await screen.findByLabelText('Name'), "Léa's PC");
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText("Léa's PC")).toBeOnTheScreen();
});

test('keeps the typed name when it cannot be saved', async () => {
  const { user, home } = await renderFleetOfTwo();
  await user.press(screen.getByRole('button', { name: 'Rename Living room' }));
  await user.paste(await screen.findByLabelText('Name'), 'Den');
  home.conditions.setState({ isDatabaseFailing: true });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/couldn't be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Den');
});

test('offers deletion as an accessibility action, with a confirmation', async () => {
  await renderFleetOfTwo();

  fireEvent(screen.getByRole('button', { name: 'Living room' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByText('Delete Living room?')).toBeOnTheScreen();
});

test('deleting the last box returns to Welcome, also when its agent is stopped', async () => {
  const app = await openFleetFromDashboard();
  await app.simulatedBox.stopAgent();

  await deleteBox(app, 'Living room');

  expect(await screen.findByText('Set up your box')).toBeOnTheScreen();
});
