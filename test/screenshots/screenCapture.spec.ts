import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

async function showScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Show screen/ }).click();
  await expect(page.getByRole('img', { name: "The box's screen" }).first()).toBeVisible();
}

test('Show screen', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - 42 * 60_000);
  home.pc.controllers.setPadOn('DualSense', true);
  home.pc.controllers.setPadOn('Xbox', true);
  await openPairedApp();
  await saveScreenshot('screen-hidden');
  await showScreen(page);
  await saveScreenshot('screen-now-playing');

  await pressButton(page, 'Full screen');
  await saveScreenshot('screen-full');
  await pressButton(page, 'Close full screen');

  await page.getByRole('button', { name: /^Why is my TV black/ }).click();
  await showScreen(page);
  await saveScreenshot('screen-black-screen-check');
  await pressButton(page, 'Go back');

  home.pc.systemd.setSession('desktop');
  await openTab(page, 'Controller');
  await page.getByText('Trackpad', { exact: true }).click();
  await saveScreenshot('screen-trackpad-hidden');
  await showScreen(page);
  await saveScreenshot('screen-trackpad');
  await pressButton(page, 'Keyboard');
  await saveScreenshot('screen-trackpad-keyboard');

  home.pc.screen.setProgramsInstalled(false);
  await expect(page.getByText(/^This desktop isn't supported/)).toBeVisible();
  await saveScreenshot('screen-unsupported');
});

test('Show screen without a picture', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.screen.fault = 'no_file';
  await openPairedApp();
  await openTab(page, 'Controller');
  await openTab(page, 'Trackpad');
  await pressButton(page, 'Show screen');
  await saveScreenshot('screen-loading');
  await expect(page.getByText(/^The box didn't deliver a picture/)).toBeVisible();
  await saveScreenshot('screen-failed');

  await pressButton(page, 'Full screen');
  await home.pc.stopAgent();
  await expect(page.getByRole('alert').last()).toContainText('Living room is unreachable');
  await saveScreenshot('screen-full-unreachable');
  await pressButton(page, 'Close full screen');
  await saveScreenshot('screen-trackpad-unreachable');
});

test('a pinch zooms the full screen', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'));
  await openPairedApp();
  await showScreen(page);
  await pressButton(page, 'Full screen');
  const picture = page.getByRole('img', { name: "The box's screen" }).last();
  await picture.hover({ trial: true });
  const session = await page.context().newCDPSession(page);

  for (const [index, offset] of [30, 45, 60, 80, 100, 120].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((deltaX, id) => ({ id, x: 195 + deltaX, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(500);
  await saveScreenshot('screen-zoomed');
});
