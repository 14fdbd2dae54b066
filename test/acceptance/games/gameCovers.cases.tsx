import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';

const INCLUDING_HIDDEN = { includeHiddenElements: true };
const APP_ID = getSimulatedAppId('Ember Ridge');
// Its cover is not among the recent ones, which are fetched in advance.
const UNPLAYED_APP_ID = getSimulatedAppId('Moonlit Caravan');

function writeCover({ pc }, appId) {
  const cacheDirectory = `${pc.profile.homeDirectory}/.local/share/Steam/appcache/librarycache`;
  pc.machine.writeFile(`${cacheDirectory}/${appId}/library_600x900.jpg`, 'cover bytes');
}

function writeRecentCover(home) {
  writeCover(home, APP_ID);
}

/** The Dashboard shows the same cover, and precedes the library. */
async function findCover() {
  return (await screen.findAllByTestId('cover-Ember Ridge', INCLUDING_HIDDEN)).at(-1);
}

test('shows the cached library and its cover after a restart while the box is down', async () => {
  const { simulatedBox, user, restartApp } = await renderPairedApp({
    initialTab: 'Games',
    prepareHome: writeRecentCover,
  });
  await findCover();
  await simulatedBox.stopAgent();

  restartApp();
  await user.press(await screen.findByRole('tab', { name: 'Games' }));

  expect(await screen.findByRole('button', { name: 'Paper Tactics' })).toBeOnTheScreen();
  expect((await findCover()).props.source[0].uri).toContain(btoa('cover bytes'));
});

test('a game without a cover shows its title in place of one', async () => {
  await renderPairedApp({ initialTab: 'Games' });

  const tile = await screen.findByRole('button', { name: 'Paper Tactics' });

  expect(within(tile).getAllByText('Paper Tactics', INCLUDING_HIDDEN)).toHaveLength(2);
});

test('a cover that cannot be decoded is replaced by the title', async () => {
  await renderPairedApp({ initialTab: 'Games', prepareHome: writeRecentCover });

  const tile = within(await screen.findByRole('button', { name: 'Ember Ridge' }));
  const cover = await tile.findByTestId('cover-Ember Ridge', INCLUDING_HIDDEN);

  fireEvent(cover, 'error', { nativeEvent: { error: 'Invalid image' } });

  expect(tile.getAllByText('Ember Ridge', INCLUDING_HIDDEN)).toHaveLength(2);
});

test('a cover is not fetched while the controller is open, but on return', async () => {
  const { simulatedBox, user } = await renderPairedApp({
    prepareHome: (home) => writeCover(home, UNPLAYED_APP_ID),
  });
  await user.press(screen.getByRole('tab', { name: 'Controller' }));
  const getCoverRequests = recordAgentRequests('/v1/games/');

  simulatedBox.steam.startGame(UNPLAYED_APP_ID);
  await screen.findByText('Now playing', INCLUDING_HIDDEN);
  await user.press(screen.getByRole('tab', { name: 'Swipe' }));
  expect(getCoverRequests()).toEqual([]);

  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  await screen.findByTestId('cover-Moonlit Caravan', INCLUDING_HIDDEN);
  expect(getCoverRequests()).toHaveLength(1);
});

test('deleting a box removes its games, launchers and covers', async () => {
  let writeFile;
  const { phone, user } = await renderPairedApp({
    // The app fetches a recent game's cover as soon as the box is online.
    prepareHome(home, { platform }) {
      writeRecentCover(home);
      writeFile = jest.spyOn(platform.fileCache, 'writeFile');
    },
  });
  const { fileCache, openDatabase } = phone.platform;
  const selectStoredRows = async () =>
    (await openDatabase()).selectRows(
      'SELECT boxId FROM gameLibraries UNION ALL SELECT boxId FROM customLaunchers',
    );
  await user.press(screen.getByRole('tab', { name: 'Games' }));
  await findCover();
  await user.press(screen.getByRole('tab', { name: 'Launchers' }));
  await user.press(await screen.findByRole('button', { name: 'Add launcher' }));
  await user.press(await screen.findByRole('radio', { name: /Kodi/ }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(await screen.findByRole('button', { name: 'Fleet' }));
  expect(await selectStoredRows()).toHaveLength(2);

  fireEvent(await screen.findByText('bazzite.local'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await user.press(await screen.findByRole('button', { name: 'Delete box' }));

  await screen.findByRole('button', { name: 'Enter PIN' });
  const [directoryName, fileName] = writeFile.mock.calls[0];
  expect(await selectStoredRows()).toEqual([]);
  expect(await fileCache.findFileUri(directoryName, fileName)).toBeNull();
});
