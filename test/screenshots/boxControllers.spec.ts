import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('Controllers', async ({ page, home, openPairedApp, saveScreenshot }) => {
  const { controllers } = home.pc;
  controllers.setPadOn('DualSense', true);
  controllers.setPadOn('Xbox', true);
  await openPairedApp();
  await page.getByRole('button', { name: /^2 controllers/ }).click();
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
  await pressButton(page, 'Cancel');

  controllers.setPadOn('DualSense', false);
  controllers.setPadOn('Xbox', false);
  controllers.setBluezRunning(false);
  await expect(page.getByText('No controller is connected')).toBeVisible();
  await expect(page.getByText('This box has no working Bluetooth')).toBeVisible();
  await saveScreenshot('controllers-empty');
});
