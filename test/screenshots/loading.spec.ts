import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { openGamesSection, test } from './screenshotFixture';

/** Runs in the page. Its sockets are WebSockets, so every request stays pending until its timeout. */
function dropOutgoingData(): void {
  WebSocket.prototype.send = () => undefined;
}

// The Dashboard caches the library and the controllers, so the app starts offline.
test.describe('with a box that was never read', () => {
  test.beforeEach(async ({ home, phone, openApp }) => {
    await seedPairedBox(phone, home.pc, 'Living room');
    home.conditions.setState({ isOffline: true });
    await openApp();
  });

  test('Games while loading', async ({ page, home, saveScreenshot }) => {
    await openTab(page, 'Games');
    await page.evaluate(dropOutgoingData);
    home.conditions.setState({ isOffline: false });
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await saveScreenshot('games-loading');

    await openGamesSection(page, 'Remote Play');
    await saveScreenshot('remote-play-loading');
  });

  test('Controllers while loading', async ({ page, home, saveScreenshot }) => {
    await openTab(page, 'Actions');
    await pressButton(page, 'Controllers');
    await page.evaluate(dropOutgoingData);
    home.conditions.setState({ isOffline: false });
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await saveScreenshot('controllers-loading');

    await page.getByRole('button', { name: /^Invite a guest/ }).click();
    await saveScreenshot('phones-invite-loading');
  });
});

test.describe('with a box that was online', () => {
  test.beforeEach(async ({ page, openPairedApp }) => {
    await openPairedApp();
    // Logs has nothing to load until the first poll has chosen the watched services.
    await expect(page.getByText('armrest-agent')).toBeAttached();
    await page.evaluate(dropOutgoingData);
  });

  test('Controller while connecting', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Controller');
    await saveScreenshot('controller-connecting');
  });

  test('Remote while loading', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Remote');
    await saveScreenshot('remote-loading');
  });

  test('Actions while loading', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Actions');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await saveScreenshot('actions-loading');
  });

  test('Logs and Free space while loading', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Logs');
    await saveScreenshot('logs-loading');

    await openTab(page, 'Actions');
    await pressButton(page, 'Free space');
    await saveScreenshot('storage-loading');
  });
});
