import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedWatchedUnits } from '../support/phone/seedWatchedUnits';
import { test } from './screenshotFixture';

const WATCHED_UNITS = [
  'user/sunshine.service',
  'user/gamescope-session.service',
  'system/sddm.service',
  'user/wireplumber.service',
  'system/sshd.service',
];

function selectUnit(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test.beforeEach(async ({ page, home, phone, openApp }) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedWatchedUnits(phone, WATCHED_UNITS);
  await openApp();
  await openTab(page, 'Logs');
  await expect(page.getByText('Trying encoder vaapi')).toBeVisible();
});

test('Logs', async ({ page, saveScreenshot }) => {
  await saveScreenshot('logs');

  await selectUnit(page, 'gamescope-session');
  await page.getByRole('switch', { name: 'Warnings and errors only' }).click();
  await expect(page.getByPlaceholder('105 lines')).toBeVisible();
  await saveScreenshot('logs-errors-only');
});

test('filtering a log', async ({ page, saveScreenshot }) => {
  await selectUnit(page, 'gamescope-session');
  await page.getByPlaceholder('200 lines').fill('flip');
  await pressButton(page, 'Load older');
  await expect(page.getByText('of 400 loaded lines')).toBeVisible();
  await saveScreenshot('logs-filtered');

  await page.getByRole('searchbox').fill('bluetooth');
  await expect(page.getByText('No matching lines')).toBeVisible();
  await saveScreenshot('logs-no-matches');
});

test('logs without lines', async ({ page, home, saveScreenshot }) => {
  await selectUnit(page, 'sshd');
  await expect(page.getByText('No entries')).toBeVisible();
  await saveScreenshot('logs-empty');

  home.pc.systemd.setJournalAccessDenied(true);
  await selectUnit(page, 'sddm');
  await expect(page.getByText('No permission to read this log')).toBeVisible();
  await saveScreenshot('logs-permission-denied');

  await pressButton(page, 'Edit watched services');
  await page.getByRole('switch', { name: 'sddm' }).click();
  await pressButton(page, 'Go back');
  await expect(page.getByText("sddm isn't watched")).toBeVisible();
  await saveScreenshot('logs-not-watched');
});

test('the log of an unreachable box', async ({ page, home, saveScreenshot }) => {
  await selectUnit(page, 'wireplumber');
  await expect(page.getByText('stack traceback')).toBeVisible();
  await home.pc.stopAgent();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot('logs-unreachable');
});

test('a log that cannot refresh', async ({ page, home, saveScreenshot }) => {
  home.pc.machine.installProgram('journalctl', () => ({ exitCode: 1 }));
  await pressButton(page, 'Refresh');
  await expect(page.getByText("Couldn't refresh the log")).toBeVisible();
  await saveScreenshot('logs-refresh-failed');
});

test('a log that cannot load', async ({ page, home, saveScreenshot }) => {
  home.pc.systemd.setProgramHung('journalctl', true);
  await selectUnit(page, 'sddm');
  await expect(page.getByText("Couldn't load the log")).toBeVisible();
  await saveScreenshot('logs-error');

  home.pc.revokeAllDevices();
  await expect(page.getByRole('button', { name: 'Pair again' })).toBeVisible();
  await saveScreenshot('logs-revoked');
});
