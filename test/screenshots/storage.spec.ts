import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('Free space', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.hardware.setHomeFreeGb(3);
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'));
  await openPairedApp();
  await expect(page.getByText("The box's disk is nearly full")).toBeVisible();
  await saveScreenshot('dashboard-disk-nearly-full');

  await openTab(page, 'Actions');
  await expect(page.getByRole('button', { name: 'Big Picture' })).toBeVisible();
  await saveScreenshot('troubleshoot');

  await pressButton(page, 'Free space');
  await expect(page.getByText('Steam rebuilds them')).toBeVisible();
  await saveScreenshot('storage');

  await pressButton(page, 'Clear shader caches');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('storage-confirm');

  await pressButton(page, 'Clear caches');
  await expect(page.getByText('Shader caches · 9 GB')).toBeVisible();
  await pressButton(page, 'Least played');
  await saveScreenshot('storage-cleared');

  await page.getByRole('button', { name: 'Frostline' }).click();
  await expect(page.getByRole('button', { name: 'Uninstall…' })).toBeInViewport();
  await saveScreenshot('storage-game');
});

test('Free space without a readable disk', async ({
  page,
  home,
  openPairedApp,
  saveScreenshot,
}) => {
  await openPairedApp();
  await page.getByRole('button', { name: '640 GB free' }).click();
  home.pc.hardware.setMountHung(true);
  await expect(page.getByText("This disk isn't answering")).toBeVisible();
  await saveScreenshot('storage-error');

  await home.pc.stopAgent();
  await expect(page.getByRole('alert')).toContainText('is unreachable');
  await saveScreenshot('storage-unreachable');
});
