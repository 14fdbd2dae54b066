import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedWatchedUnits, UNITS_AT_LIMIT } from '../support/phone/seedWatchedUnits';
import { test } from './screenshotFixture';

test('the services editor', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await expect(page.getByText('Running')).toHaveCount(3);
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'sunshine' }).click();
  await expect(page.getByText('4 of 20')).toBeVisible();
  await saveScreenshot('services');

  await page.getByRole('searchbox').fill('plex');
  await expect(page.getByText('No matching services')).toBeVisible();
  await saveScreenshot('services-no-matches');
});

test('20 watched services', async ({ page, home, phone, openApp, saveScreenshot }) => {
  home.pc.systemd.setUnitState('system/bluetooth.service', 'failed');
  home.pc.systemd.setUnitState('system/firewalld.service', 'crash-looping');
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedWatchedUnits(phone, UNITS_AT_LIMIT);
  await openApp();
  await expect(page.getByText('Restarting')).toBeVisible();
  await page.getByRole('button', { name: 'Edit' }).evaluate((button) => button.scrollIntoView());
  await saveScreenshot('dashboard-20-services');

  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'sunshine' }).click();
  await expect(page.getByText('You can watch up to 20 services')).toBeVisible();
  await saveScreenshot('services-limit');
});

test('services that cannot load', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await expect(page.getByText('Running')).toHaveCount(3);
  home.pc.systemd.setProgramHung('systemctl', true);
  await pressButton(page, 'Edit');
  await saveScreenshot('services-loading');

  await expect(page.getByText("Couldn't load the services")).toBeVisible();
  await saveScreenshot('services-error');

  home.pc.revokeAllDevices();
  await expect(page.getByRole('switch')).toHaveCount(3);
  await saveScreenshot('services-revoked');
});
