import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { openGamesSection, test } from './screenshotFixture';

const LONG_TITLE = 'Tiny Foundry: The Extremely Complete Edition';

function waitForCover(page: Page, name: string) {
  return expect(page.getByRole('button', { name }).locator('img')).toBeVisible();
}

async function addLauncher(page: Page, label: string, command: string) {
  await pressButton(page, 'Add launcher');
  await page.getByLabel('Name', { exact: true }).fill(label);
  await page.getByLabel('Command').fill(command);
  await pressButton(page, 'Save');
}

test('the library', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openTab(page, 'Games');
  await waitForCover(page, 'Dune Courier');
  await saveScreenshot('games');

  await pressButton(page, 'Tidewalker');
  await saveScreenshot('games-launching');

  await page.mouse.wheel(0, 5000);
  await waitForCover(page, 'Pixel Arcade');
  await saveScreenshot('games-end');
});

test('searching and sorting', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openTab(page, 'Games');
  await pressButton(page, 'A–Z');
  await waitForCover(page, 'Cloud Post');
  await saveScreenshot('games-by-name');

  await page.getByRole('searchbox').fill('ti');
  await expect(page.getByText('3 games')).toBeVisible();
  await saveScreenshot('games-search');

  await page.getByRole('searchbox').fill('zelda');
  await saveScreenshot('games-no-matches');
});

test.describe('with a stopped agent', () => {
  test.beforeEach(async ({ page, home, phone, openApp }) => {
    // The Dashboard caches the library, so the agent stops before the app opens.
    await seedPairedBox(phone, home.pc, 'Living room');
    await home.pc.stopAgent();
    await openApp();
    await openTab(page, 'Games');
  });

  test('the library', async ({ page, home, saveScreenshot }) => {
    await expect(page.getByText("Couldn't load your games")).toBeVisible();
    await saveScreenshot('games-error');

    await expect(page.getByRole('alert')).toContainText('is unreachable');
    await saveScreenshot('games-not-cached');

    await openTab(page, 'Launchers');
    await saveScreenshot('launchers-unreachable');

    await openTab(page, 'Remote Play');
    await saveScreenshot('remote-play-unreachable');

    await openTab(page, 'Library');
    await home.pc.startAgent();
    await waitForCover(page, 'Dune Courier');
    home.conditions.setState({ isOffline: true });
    await expect(page.getByText('Low Orbit')).toBeHidden();
    await saveScreenshot('games-offline');

    home.pc.revokeAllDevices();
    home.conditions.setState({ isOffline: false });
    await expect(page.getByRole('alert')).toContainText('no longer paired');
    await saveScreenshot('games-revoked');
  });

  test('Remote Play', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Remote Play');
    await expect(page.getByText("Couldn't load Remote Play")).toBeVisible();
    await saveScreenshot('remote-play-error');
  });
});

test('a damaged allowlist', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.machine.writeFile(`${home.pc.profile.homeDirectory}/.config/armrest/launchers.json`, '{');
  await openPairedApp();
  await openTab(page, 'Games');
  await openGamesSection(page, 'Launchers');
  await expect(page.getByText("Can't list the box's programs")).toBeVisible();
  await saveScreenshot('launchers-unknown');
});

test('a box without Steam', async ({ page, home, openPairedApp, saveScreenshot }) => {
  for (const program of ['steam', 'retroarch', 'flatpak']) home.pc.machine.removeProgram(program);
  home.pc.machine.removePath(`${home.pc.profile.homeDirectory}/.local/share/Steam`);
  await openPairedApp();
  await openTab(page, 'Games');
  await expect(page.getByText("Steam isn't installed")).toBeVisible();
  await saveScreenshot('games-no-steam');

  await pressButton(page, 'Open Launchers');
  await expect(page.getByText('No launchers yet')).toBeVisible();
  await saveScreenshot('launchers-empty');

  await openTab(page, 'Remote Play');
  await expect(page.getByText('No computers found')).toBeVisible();
  await saveScreenshot('remote-play-empty');
});

test('now playing', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - 42 * 60_000);
  await openPairedApp();
  await expect(page.locator('img').first()).toBeVisible();
  await saveScreenshot('now-playing');

  await pressButton(page, 'Quit');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('now-playing-quit');

  await pressButton(page, 'Quit game');
  await expect(page.getByText('Continue playing')).toBeVisible();
  await saveScreenshot('now-playing-idle');

  home.pc.steam.startGame(getSimulatedAppId(LONG_TITLE));
  await expect(page.getByText('Now playing')).toBeVisible();
  await saveScreenshot('now-playing-no-cover');
});

test('several running programs', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Tidewalker'), Date.now() - 42 * 60_000);
  await openPairedApp();
  await openTab(page, 'Games');
  await waitForCover(page, 'Ember Ridge');
  await pressButton(page, 'Ember Ridge');
  await expect(page.getByRole('button', { name: 'Keep both' })).toBeInViewport();
  await saveScreenshot('games-quit-first');

  await pressButton(page, 'Keep both');
  await expect(page.getByRole('button', { name: 'Ember Ridge · Playing' })).toBeVisible();
  await openGamesSection(page, 'Launchers');
  await addLauncher(page, 'Emulator', './start.sh');
  await saveScreenshot('launcher-editor-relative-path');

  await page.getByLabel('Command').fill('retroarch');
  await pressButton(page, 'Save');
  await pressButton(page, 'Emulator');
  await expect(page.getByRole('button', { name: 'Keep all' })).toBeInViewport();
  await saveScreenshot('games-quit-several-first');

  await pressButton(page, 'Keep all');
  await expect(page.getByRole('button', { name: 'Emulator · Playing' })).toBeVisible();
  await saveScreenshot('launchers-playing');

  await openTab(page, 'Dashboard');
  await saveScreenshot('now-playing-several');
});

test('custom launchers', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openTab(page, 'Games');
  await openGamesSection(page, 'Launchers');
  await saveScreenshot('launchers-ready');

  await pressButton(page, 'Add launcher');
  await pressButton(page, 'Save');
  await saveScreenshot('launcher-editor-errors');

  await page.getByRole('radio', { name: /Kodi/ }).click();
  await saveScreenshot('launcher-editor');

  await pressButton(page, 'Save');
  await addLauncher(page, 'Emulator', 'retroarch');
  await addLauncher(
    page,
    'Kart night',
    'dolphin-emu --batch --exec "/var/mnt/games/Kart Night.rvz"',
  );
  await saveScreenshot('launchers');

  await pressButton(page, 'Kart night');
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshot('launcher-not-allowed');
});

test('leaving the launcher editor', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openTab(page, 'Games');
  await openGamesSection(page, 'Launchers');
  await addLauncher(page, 'Emulator', 'retroarch');
  await pressButton(page, 'Edit Emulator');
  await page.getByLabel('Command').fill('retroarch --fullscreen');
  await pressButton(page, 'Go back');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('launcher-discard');

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Delete Emulator');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('launcher-delete');
});

test('Remote Play', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.installGame({ appId: getSimulatedAppId('Apex Sunset'), name: 'Apex Sunset' });
  await openPairedApp();
  await openTab(page, 'Games');
  await openGamesSection(page, 'Remote Play');
  await expect(page.getByText('study-pc')).toBeVisible();
  await saveScreenshot('remote-play');

  await page.getByText('study-pc').click();
  await waitForCover(page, 'Starlit Armada');
  await saveScreenshot('remote-play-host');

  home.pc.steam.setRemoteHostOnline('work-laptop', true);
  await expect(page.getByText('Steam picks which one streams')).toBeVisible();
  await saveScreenshot('remote-play-two-hosts');

  home.pc.steam.setRemoteHostOnline('study-pc', false);
  await expect(page.getByText('This computer is offline')).toBeVisible();
  await saveScreenshot('remote-play-host-offline');
});

test('details, downloads and ready launchers', async ({
  page,
  home,
  openPairedApp,
  saveScreenshot,
}) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'));
  home.pc.steam.logDownloadRate();
  home.pc.steam.queueDownloads(3);
  await openPairedApp();
  await openTab(page, 'Games');
  await expect(page.getByText('12 MB/s')).toBeVisible();
  await saveScreenshot('games-downloads');

  await pressButton(page, '2 more downloads');
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshot('games-download-queue');

  await pressButton(page, 'Done');
  await openGamesSection(page, 'Launchers');
  await pressButton(page, 'Add Kodi');
  await saveScreenshot('launchers-added');

  await page.getByRole('searchbox').fill('moon');
  await waitForCover(page, 'Moonlit Caravan');
  await saveScreenshot('games-search-with-launcher');

  await pressButton(page, 'Clear search');
  await openGamesSection(page, 'Library');
  await page.getByRole('button', { name: 'Ember Ridge' }).click({ delay: 900 });
  await expect(page.getByText('Play time')).toBeInViewport();
  await saveScreenshot('game-details');

  await home.pc.power.shutDownTo('asleep');
  await expect(page.getByText(/^Play time and size appear/)).toBeVisible();
  await saveScreenshot('game-details-unreachable');
});
