import { startSleepTimer } from '@armrest/mobile/src/services/agent/api/power.api';
import { expect } from '@playwright/test';
import { createPairedPhone } from '../support/agent/pairClient';
import { seedPairedAgent } from '../support/agent/seedPairedAgent';
import { pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

test.beforeEach(async ({ page, home, phone, openApp }) => {
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  home.pc.steam.logDownloadRate();
  home.pc.power.startupDelayMs = 60_000;
  await openApp();
  await expect(page.getByTestId('cover-Night Circuit')).toBeVisible();
});

test('a sleep timer', async ({ page, saveScreenshot }) => {
  await saveScreenshot('continue-playing');

  await pressButton(page, 'Sleep');
  await page.getByRole('radio', { name: /^After a while/ }).click();
  await saveScreenshot('sleep-delay');

  await page.getByRole('radio', { name: /^When downloads finish/ }).click();
  await saveScreenshot('sleep-downloads');

  await pressButton(page, 'Sleep after downloads');
  await expect(page.getByRole('button', { name: 'Cancel sleep timer' })).toBeVisible();
  await saveScreenshot('sleep-timer');

  await pressButton(page, 'Fleet');
  await saveScreenshot('sleep-timer-fleet');
});

test('a sleeping box', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Fleet');
  await pressButton(page, 'Put Living room to sleep');
  await pressButton(page, 'Put to sleep');
  await expect(page.getByText('1 asleep')).toBeVisible();
  await saveScreenshot('asleep-fleet');

  await pressButton(page, 'Go back');
  await saveScreenshot('asleep');

  await page.getByRole('button', { name: /^Turn on with/ }).click();
  await expect(page.getByText('Waking Living room…')).toBeVisible();
  await saveScreenshot('turn-on');
});

test('a TV that stays on', async ({ page, home, saveScreenshot }) => {
  home.webOsTv.ignoresPowerOff = true;
  await pressButton(page, 'Sleep');
  await expect(page.getByRole('switch')).toBeChecked();
  await pressButton(page, 'Put to sleep');

  await expect(page.getByText(/^The TV stayed on/)).toBeVisible({ timeout: 30_000 });
  await saveScreenshot('asleep-tv-still-on');
});

test('a reboot from Steam', async ({ page, home, saveScreenshot }) => {
  home.pc.systemd.logind.requestPower('reboot');

  await expect(page.getByText('Living room is rebooting')).toBeVisible();
  await saveScreenshot('restarting');
});

test('a failed timer', async ({ page, home, phone, saveScreenshot }) => {
  home.pc.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };
  const { client } = createPairedPhone(
    phone.platform,
    await seedPairedAgent(phone.platform, home.pc),
  );
  await startSleepTimer(client, { trigger: 'delay', delayS: 1 });
  client.closeConnections();
  home.pc.hardware.advanceReadings();

  await expect(page.getByText("The sleep timer didn't work")).toBeVisible();
  await saveScreenshot('sleep-timer-failed');
});
