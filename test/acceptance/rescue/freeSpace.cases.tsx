import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import { stubOlderAgent } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';

const CLEAR_BUTTONS = ['Clear shader caches', 'Clear caches'];

/** Reads the list's props, because its recycled rows are not in display order. */
function getFirstGameName() {
  return screen.UNSAFE_getByType(FlashList).props.data[0].name;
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

test('a disk on the Dashboard opens its games, largest first', async () => {
  await renderPairedApp();

  await pressButton(/640 GB free/);
  await screen.findByText('Largest games');
  expect(getFirstGameName()).toBe('Saffron Road');
});

test('Least played lists the game with the oldest play first', async () => {
  await renderPairedApp({ initialTab: 'Actions' });

  await pressButtons('Free space', 'Least played');

  await screen.findByText('Least recently played');
  expect(getFirstGameName()).toBe('Frostline');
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
