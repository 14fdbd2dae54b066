import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

/** The preview's sockets are WebSockets, so every request now stays pending until its timeout. */
function dropOutgoingData(page: Page) {
  return page.evaluate(() => {
    WebSocket.prototype.send = () => undefined;
  });
}

test.beforeEach(async ({ page, openPairedApp }) => {
  await openPairedApp();
  await dropOutgoingData(page);
});

test('Games while loading', async ({ page, saveScreenshot }) => {
  await openTab(page, 'Games');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot('games-loading');

  await openTab(page, 'Remote Play');
  await saveScreenshot('remote-play-loading');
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
