import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

async function openRemote(page: Page) {
  await openTab(page, 'Remote');
  await expect(page.getByRole('button', { name: 'Guide' })).toBeEnabled();
}

async function chooseInSheet(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('Remote without a TV', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.audio.startMediaPlayer();
  await openPairedApp();
  await openRemote(page);
  await pressButton(page, 'Mute box');
  await expect(page.getByText('Muted')).toBeVisible();
  await saveScreenshot('remote-no-tv');

  await pressButton(page, 'HDMI output');
  await expect(page.getByRole('radio', { name: 'Wireless Headset' })).toBeInViewport();
  await saveScreenshot('remote-output');
});

test('Remote with a faulty box', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await home.pc.stopAgent();
  await openTab(page, 'Remote');
  await saveScreenshot('remote-error');

  await home.pc.startAgent();
  home.pc.revokeAllDevices();
  await expect(page.getByRole('button', { name: 'Pair again' })).toBeVisible();
  await saveScreenshot('remote-revoked');
});

test.describe('with two TVs', () => {
  test.beforeEach(async ({ page, home, phone, openApp }) => {
    home.pc.audio.startMediaPlayer();
    await seedPairedBox(phone, home.pc, 'Living room');
    await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
    await seedPairedTv(phone, home.googleTv);
    await openApp();
    await openRemote(page);
    await expect(page.getByText('On · HDMI 2 · Volume 18')).toBeVisible();
  });

  test('Remote', { tag: '@main' }, async ({ page, saveScreenshot }) => {
    await saveScreenshot('remote');

    await page.getByRole('button', { name: 'OK', exact: true }).hover();
    await page.mouse.wheel(0, 1000);
    await saveScreenshot('remote-scrolled');
  });

  test('the TV sheets', async ({ page, saveScreenshot }) => {
    await pressButton(page, 'Input');
    await expect(page.getByRole('radio', { name: 'HDMI 4' })).toBeInViewport();
    await saveScreenshot('remote-input-lg');

    await chooseInSheet(page, 'HDMI 1');
    await page.getByRole('button', { name: 'LG OLED' }).click();
    await expect(page.getByRole('button', { name: 'TV settings' })).toBeInViewport();
    await saveScreenshot('remote-switch-tv');

    await chooseInSheet(page, 'Bedroom TV');
    await pressButton(page, 'Input');
    await pressButton(page, 'HDMI 3');
    await expect(page.getByText(/^Sent/)).toBeVisible();
    await saveScreenshot('remote-input-google');

    await pressButton(page, 'Use the D-pad');
    await pressButton(page, 'Mute');
    await page.getByRole('button', { name: 'Right' }).hover();
    await page.mouse.down();
    await saveScreenshot('remote-tv-keypad');
  });

  test('unavailable devices', async ({ page, home, saveScreenshot }) => {
    home.webOsTv.wakesOnMagicPacket = false;
    home.webOsTv.setState({ power: 'off' });
    await pressButton(page, 'Turn on TV');
    await saveScreenshot('remote-turning-on');

    await expect(page.getByText(/^The TV stayed off/)).toBeVisible({ timeout: 60_000 });
    await saveScreenshot('remote-tv-stayed-off');

    home.webOsTv.clearPairings();
    home.webOsTv.setState({ power: 'on' });
    await home.pc.stopAgent();
    await expect(page.getByText('Not paired')).toBeVisible();
    await expect(page.getByText('Box volume')).toHaveCount(0);
    await saveScreenshot('remote-unpaired');

    home.conditions.setState({ isOffline: true });
    await expect(page.getByText('Not on your home network')).toBeVisible();
    await saveScreenshot('remote-offline');
  });
});
