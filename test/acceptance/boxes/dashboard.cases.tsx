import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { enterPin } from '../../support/app/userActions';
import { seedPairedBox } from '../../support/phone/seedPhone';

test('shows the temperature, load, memory and disk readings', async () => {
  await renderPairedApp();

  expect(await screen.findByText('64')).toBeOnTheScreen();
  expect(screen.getByText('1.98 · 1.20')).toBeOnTheScreen();
  expect(screen.getByText('of 32 GB')).toBeOnTheScreen();
  expect(screen.getByText('412 GB free of 1 TB')).toBeOnTheScreen();
});

test('shows the battery and power profile of a handheld', async () => {
  await renderPairedApp({
    async prepareHome(home, phone) {
      await home.startBox(home.handheld);
      await seedPairedBox(phone, home.handheld, 'Steam Deck');
    },
  });

  expect(await screen.findByText('82%')).toBeOnTheScreen();
  expect(await screen.findByText('Balanced')).toBeOnTheScreen();
});

test('shows "No reading" for a box without sensors', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setSensorsMissing(true) });

  expect(await screen.findByText('No reading')).toBeOnTheScreen();
});

test('keeps the row of a hung disk', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setMountHung(true) });

  expect(await screen.findByText('Not answering')).toBeOnTheScreen();
  expect(screen.getByText('games')).toBeOnTheScreen();
});

test('keeps the tile of a GPU that cannot be read', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setGpuDriver('outdated-nvidia') });

  expect(await screen.findByText('No reading')).toBeOnTheScreen();
  expect(screen.getByText('GPU')).toBeOnTheScreen();
});

test('shows empty tiles for a box that has not responded since the app started', async () => {
  const { home, restartApp } = await renderPairedApp();
  home.conditions.setState({ isOffline: true });

  restartApp();

  expect(await screen.findAllByText('No reading')).toHaveLength(4);
});

test('shows the network banner and keeps the last readings while offline', async () => {
  const { home } = await renderPairedApp();

  home.conditions.setState({ isOffline: true });

  expect(await screen.findByText('Connect to your home network')).toBeOnTheScreen();
  expect(screen.getByText('Last readings')).toBeOnTheScreen();
});

test('names denied local network access as the reason for an unreachable box', async () => {
  const { home, restartApp } = await renderPairedApp();
  home.conditions.setState({ isLocalNetworkDenied: true });

  restartApp();

  expect(await screen.findByText('Local network access is off')).toBeOnTheScreen();
});

test('pairing a known box again keeps its name and adds no box', async () => {
  const { simulatedBox, user } = await renderPairedApp();
  simulatedBox.revokeAllDevices();
  await simulatedBox.openPairing();

  await user.press(await screen.findByRole('button', { name: 'Pair again' }));
  await enterPin(SIMULATED_PIN);

  await screen.findByText(/^Online/);
  await user.press(screen.getByRole('button', { name: 'Fleet' }));
  expect(await screen.findAllByText('bazzite.local')).toHaveLength(1);
  expect(screen.getByText('Living room')).toBeOnTheScreen();
});

test('prompts to pair again when the keychain has lost the token', async () => {
  const { phone, restartApp } = await renderPairedApp();
  const tokenKey = [...phone.storageEntries.keys()].find((key) => key.includes('box-token'));
  phone.storageEntries.delete(tokenKey);

  restartApp();

  expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});
