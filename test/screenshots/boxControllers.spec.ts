import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { openController } from '../support/browser/pageTouches';
import { test } from './screenshotFixture';

test('Controllers', async ({ page, home, openPairedApp, saveScreenshot }) => {
  const { controllers } = home.pc;
  controllers.setPadOn('DualSense', true);
  controllers.setPadOn('Xbox', true);
  await openPairedApp();
  await openController(page);
  await openTab(page, 'Actions');
  await pressButton(page, 'Controllers');
  await expect(page.getByText('8BitDo Pro 2')).toBeVisible();
  await saveScreenshot('controllers');

  await pressButton(page, 'Edit');
  await saveScreenshot('controllers-editing');
  await pressButton(page, 'Done');

  controllers.pairingFault = 'rejected';
  await page.getByRole('button', { name: /^Pair a controller/ }).click();
  await pressButton(page, 'Pair Pro Controller');
  await expect(page.getByText(/^Pro Controller didn't pair/)).toBeVisible();
  await saveScreenshot('controllers-pairing-failed');
});

test('Controllers without Bluetooth', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.controllers.setBluezRunning(false);
  await openPairedApp();
  await openTab(page, 'Actions');
  await pressButton(page, 'Controllers');
  await expect(page.getByText('No controller is connected')).toBeVisible();
  await expect(page.getByText('This box has no working Bluetooth')).toBeVisible();
  await saveScreenshot('controllers-empty');

  await home.pc.stopAgent();
  await expect(page.getByRole('alert').last()).toContainText('Living room is unreachable');
  await saveScreenshot('controllers-unreachable');
});
