import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedWatchedUnits } from '../support/phone/seedWatchedUnits';
import { test } from './screenshotFixture';

const ROLLBACK = 'Go back to the previous version';

test.beforeEach(async ({ home, phone }) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedWatchedUnits(phone, [
    'user/sunshine.service',
    'system/sddm.service',
    'system/bluetooth.service',
  ]);
});

test('a bad update', async ({ page, home, openApp, saveScreenshot }) => {
  test.slow();
  await home.pc.os.installBrokenUpdate();
  await home.pc.os.restartBox('gpu_hang', 10 * 60_000);
  await openApp();
  await expect(page.getByRole('button', { name: ROLLBACK })).toBeVisible();
  await saveScreenshot('dashboard-needs-attention');

  await page.getByText('Rebooted unexpectedly').click();
  await expect(page.getByText('That is the likely cause')).toBeInViewport();
  await saveScreenshot('unclean-shutdown');

  await pressButton(page, 'Share a report');
  await expect(page.getByText('Armrest report')).toBeVisible();
  await saveScreenshot('report');

  await pressButton(page, 'Go back');
  await pressButton(page, ROLLBACK);
  await expect(page.getByText('Step 1 of 2')).toBeInViewport();
  await saveScreenshot('rollback-confirm');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, go back');
  await expect(page.getByText('Back on Bazzite')).toBeVisible();
  await saveScreenshot('rollback-confirmed');

  await page.getByRole('button', { name: 'Edit' }).evaluate((button) => button.scrollIntoView());
  await saveScreenshot('dashboard-restartable-services');
});

test('recoveries that fail', async ({ page, home, openApp, saveScreenshot }) => {
  test.slow();
  home.pc.systemd.failsRestartedServices = true;
  home.pc.os.images.rollbackFault = 'no_effect';
  await openApp();
  await openTab(page, 'Logs');
  await pressButton(page, 'Restart sunshine');
  await expect(page.getByText('Restart sunshine on Living room?')).toBeInViewport();
  await saveScreenshot('service-restart-confirm');

  await pressButton(page, 'Restart service');
  await expect(page.getByText("didn't stay running")).toBeVisible();
  await saveScreenshot('service-restart-failed');

  await openTab(page, 'Actions');
  await pressButton(page, ROLLBACK);
  await pressButton(page, 'Continue');
  await saveScreenshot('rollback-final-confirm');

  await pressButton(page, 'Yes, go back');
  await page.getByRole('alert').getByText("Going back didn't work").scrollIntoViewIfNeeded();
  await saveScreenshot('rollback-reverted');
});

test('a rollback that is blocked', async ({ page, home, openApp, saveScreenshot }) => {
  home.pc.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };
  for (const image of home.pc.os.images.bootOrder.slice(1)) image.hasSetupFiles = false;
  await openApp();
  await openTab(page, 'Actions');
  await pressButton(page, ROLLBACK);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await saveScreenshot('rollback-before-setup');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, go back');
  await page.getByText('starts at the next reboot').scrollIntoViewIfNeeded();
  await saveScreenshot('rollback-blocked');
});

test('a bad update with a newer one staged', async ({ page, home, openApp, saveScreenshot }) => {
  await home.pc.os.installBrokenUpdate();
  home.pc.os.images.stageUpdate('working');
  await openApp();
  await expect(page.getByText('A newer update is waiting')).toBeVisible();
  await saveScreenshot('rollback-staged-update');
});

test('a box that is unreachable from the start', async ({
  page,
  home,
  openApp,
  saveScreenshot,
}) => {
  await home.pc.stopAgent();
  await openApp();
  await expect(page.getByRole('alert')).toContainText('is unreachable');
  await saveScreenshot('dashboard-no-readings');

  await openTab(page, 'Actions');
  await pressButton(page, 'Share a report');
  await expect(page.getByText('Armrest report')).toBeVisible();
  await saveScreenshot('report-unreachable');
});
