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

/** A small screen has these keys in a sheet. */
async function pressExtraKey(page: Page, keyName: string) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const extrasButton = page.getByRole('button', { name: /^(More keys|Sound and media)$/ });
  if (await extrasButton.isVisible()) await extrasButton.click();
  await pressButton(page, keyName);
}

/** Only a small screen has the sheet. */
async function openExtras(page: Page, buttonName: string, saveScreenshot: () => Promise<void>) {
  if (!(await page.getByRole('button', { name: buttonName }).isVisible())) return;
  await pressButton(page, buttonName);
  await saveScreenshot();
  await page.mouse.click(160, 30);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a TV with no box', async ({ page, home, phone, openApp, saveScreenshot }) => {
  await seedPairedTv(phone, home.googleTv);
  await openApp();
  await expect(page.getByText('TV remote')).toBeVisible();
  await saveScreenshot('welcome-with-tv');

  await pressButton(page, 'TV remote');
  await expect(page.getByLabel('TV volume 18')).toBeVisible();
  await saveScreenshot('remote-no-box');

  home.googleTv.clearPairings();
  await expect(page.getByRole('button', { name: 'Pair again' })).toBeVisible();
  await saveScreenshot('remote-no-box-unpaired');
});

test('a TV that the phone cannot access', async ({
  page,
  home,
  phone,
  openApp,
  saveScreenshot,
}) => {
  await seedPairedTv(phone, home.webOsTv);
  home.webOsTv.replaceCertificate();
  await openApp();
  await pressButton(page, 'TV remote');
  await expect(page.getByRole('button', { name: 'Trust this TV' })).toBeVisible();
  await saveScreenshot('remote-tv-approval');

  home.conditions.setState({ isLocalNetworkDenied: true });
  await expect(page.getByRole('alert')).toContainText('Local network access is off');
  await saveScreenshot('remote-permission-denied');
});

test('an HDMI-CEC TV', async ({ page, home, openPairedApp, saveScreenshot }) => {
  const { cec } = home.pc;
  await openPairedApp();
  await openRemote(page);
  await page.getByRole('button', { name: 'Add TV' }).click();
  await page.getByText('has no HDMI-CEC adapter').scrollIntoViewIfNeeded();
  await saveScreenshot('add-tv-cec-missing');

  cec.setAdapterPresent(true);
  cec.tv.isCecEnabled = false;
  await page.getByText('No pairing needed').click();
  await expect(page.getByText("Couldn't add the TV")).toBeVisible();
  await saveScreenshot('add-tv-cec-failed');

  cec.tv.isCecEnabled = true;
  await page.getByText('No pairing needed').click();
  await expect(page.getByText('Box on this TV')).toBeVisible();
  await saveScreenshot('tv-details-cec');

  await pressButton(page, 'Go back');
  await openTab(page, 'TV');
  await saveScreenshot('remote-cec');

  cec.tv.allowsPowerOff = false;
  await pressButton(page, 'Turn off TV');
  await saveScreenshot('remote-turning-off');

  await expect(page.getByRole('status')).toContainText('The TV stayed on', { timeout: 20_000 });
  await saveScreenshot('remote-tv-stayed-on');
});

test('Remote without a TV', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.audio.startMediaPlayer();
  await openPairedApp();
  await openRemote(page);
  await pressButton(page, 'Mute');
  await expect(page.getByLabel('Box muted')).toBeVisible();
  await saveScreenshot('remote-no-tv');

  await pressExtraKey(page, 'HDMI');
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
    await expect(page.getByText('On · Living room')).toBeVisible();
  });

  test('Remote', async ({ page, saveScreenshot }) => {
    await saveScreenshot('remote');

    await openExtras(page, 'Sound and media', () => saveScreenshot('remote-box-extras'));

    await openTab(page, 'TV');
    await saveScreenshot('remote-tv');
    await openExtras(page, 'More keys', () => saveScreenshot('remote-tv-extras'));
  });

  test('Remote on a tablet in landscape', async ({ page, saveScreenshot }) => {
    await page.setViewportSize({ width: 1194, height: 834 });
    await saveScreenshot('remote-landscape');

    await page.setViewportSize({ width: 960, height: 600 });
    await saveScreenshot('remote-landscape-short');
  });

  test('apps, text and channels', async ({ page, saveScreenshot }) => {
    await openTab(page, 'TV');
    await pressExtraKey(page, 'Apps');
    await saveScreenshot('remote-apps');

    await pressButton(page, 'Netflix');
    await pressExtraKey(page, 'Type');
    await page.getByLabel('Text for the TV').fill('nature documentaries');
    await saveScreenshot('remote-text');

    await pressButton(page, 'Send');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    // A tablet shows the channel pad without a sheet.
    const hasChannelPad = await page.getByRole('button', { name: 'Channel up' }).isVisible();
    if (!hasChannelPad) await pressExtraKey(page, 'Channels');
    await saveScreenshot('remote-channels');
  });

  test('the TV sheets', async ({ page, saveScreenshot }) => {
    await pressButton(page, 'Input');
    await expect(page.getByRole('radio', { name: 'HDMI 4' })).toBeInViewport();
    await saveScreenshot('remote-input-lg');

    await chooseInSheet(page, 'HDMI 1');
    await page.getByRole('button', { name: 'LG OLED' }).click();
    await expect(page.getByRole('button', { name: 'Manage' })).toBeInViewport();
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
    await saveScreenshot('remote-unpaired');

    home.conditions.setState({ isOffline: true });
    await expect(page.getByText('Not on your home network')).toBeVisible();
    await saveScreenshot('remote-offline');
  });
});
