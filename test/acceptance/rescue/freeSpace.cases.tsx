import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen, waitFor } from '@testing-library/react-native';
import { stubOlderAgent } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';

const CLEAR_BUTTONS = ['Clear shader caches', 'Clear caches'];

function listGameLabels() {
  return screen.getAllByLabelText(/ GB · /).map(({ props }) => props.accessibilityLabel);
}

test('the full-disk diagnosis leads to clearing the caches, which works with Steam down', async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });
  simulatedBox.hardware.setHomeNearlyFull(true);
  simulatedBox.steam.stopSteam();
  await pressButton('Black TV');
  await screen.findByText("The box's disk is full");

  await pressButtons('Free space', ...CLEAR_BUTTONS);

  expect(await screen.findByText('Cleared 27 GB of shader caches')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to clear')).toBeOnTheScreen();
  expect(await screen.findByText('27 GB')).toBeOnTheScreen();
});

test("says that a running game's cache was kept", async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });
  simulatedBox.steam.startGame(getSimulatedAppId('Ember Ridge'));

  await pressButtons('Free space', ...CLEAR_BUTTONS);

  expect(
    await screen.findByText('Cleared 18 GB. A running game keeps its cache.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Shader caches · 9 GB')).toBeOnTheScreen();
});

test('a disk on the Dashboard opens its games, by size or by last play', async () => {
  await renderPairedApp();

  await pressButton(/640 GB free/);
  await screen.findByText('Largest games');
  expect(listGameLabels()[0]).toMatch(/^Saffron Road · 88 GB · Played/);

  await pressButton('Least played');
  expect(await screen.findByText('Least recently played')).toBeOnTheScreen();
});

test('a game stays listed until its uninstall is confirmed on the TV', async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });
  await pressButtons('Free space', /^Polar Signal/, 'Uninstall…');
  await screen.findByText('Confirm on the TV to uninstall Polar Signal');
  expect(await screen.findByRole('button', { name: /^Polar Signal/ })).toBeOnTheScreen();

  simulatedBox.steam.closeUninstallDialog(true);

  await waitFor(() => expect(screen.queryByText('Polar Signal')).not.toBeOnTheScreen());
  expect(await screen.findByText('500 GB')).toBeOnTheScreen();
});

test('does not report success when deleting frees no space', async () => {
  const { simulatedBox } = await renderPairedApp();
  simulatedBox.hardware.setHomeNearlyFull(true);
  simulatedBox.hardware.retainsDeletedFiles = true;

  await pressButtons('Free space', ...CLEAR_BUTTONS);

  await screen.findByText("Deleted 27 GB, but the disk hasn't freed the space yet");
  expect(screen.getByText('50 MB')).toBeOnTheScreen();
});

test('names a hung disk as the cause of a failed listing', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setMountHung(true) });

  await pressButton(/Not answering/);

  expect(await screen.findByText("This disk isn't answering")).toBeOnTheScreen();
});

test('asks for an update of an older agent', async () => {
  stubOlderAgent();
  await renderPairedApp({ initialTab: 'Actions' });

  await pressButton('Free space');

  expect(await screen.findByText(/^A newer agent shows what fills the disk/)).toBeOnTheScreen();
});
