import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { expect, type Page } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

function pressRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function openTvList(page: Page) {
  await pressButton(page, 'Settings');
  await pressRow(page, 'TVs');
}

test('adding an LG TV', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.webOsTv.prompt.automaticAnswer = 'ignore';
  await openPairedApp();
  await openTvList(page);
  await saveScreenshot('tvs-empty');

  await pressButton(page, 'Add TV');
  await expect(page.getByText('Bedroom TV')).toBeVisible();
  await saveScreenshot('tv-add');

  await pressRow(page, 'LG OLED');
  await expect(page.getByText('Accept on your TV')).toBeVisible();
  await saveScreenshot('tv-add-accept');

  home.webOsTv.prompt.deny();
  await expect(page.getByText(/declined/)).toBeVisible();
  await saveScreenshot('tv-add-denied');

  home.webOsTv.prompt.automaticAnswer = 'accept';
  await pressButton(page, 'Retry');
  await page.getByRole('radio', { name: 'Living room' }).click();
  await page.getByRole('radio', { name: 'HDMI 2' }).click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await saveScreenshot('tv-details');
});

test('adding a Google TV without a box', async ({ page, home, openApp, saveScreenshot }) => {
  await openApp();
  await openTvList(page);
  await pressButton(page, 'Add TV');
  await pressRow(page, 'Bedroom TV');
  const codeField = page.getByLabel('Code shown on your TV');
  await codeField.fill('4F7K2A', { timeout: 120_000 });
  await pressButton(page, 'Pair');
  await saveScreenshot('tv-add-code');

  await codeField.fill(home.googleTv.pairingCode);
  await pressButton(page, 'Pair');
  await expect(page.getByLabel('TV volume 18')).toBeVisible();
  await pressButton(page, 'Bedroom TV On');
  await pressButton(page, 'Manage');
  await expect(page.getByText('On · Volume 18')).toBeVisible();
  await saveScreenshot('tv-details-no-box');
});

test('Add TV without network access', async ({ page, home, openApp, saveScreenshot }) => {
  home.conditions.setState({ isLocalNetworkDenied: true });
  await openApp();
  await openTvList(page);
  await pressButton(page, 'Add TV');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('tv-add-permission-denied');

  home.conditions.setState({ isOffline: true });
  await pressButton(page, 'Pair');
  await saveScreenshot('tv-add-offline');
});

test('managing saved TVs', async ({ page, home, phone, openPairedApp, saveScreenshot }) => {
  await seedPairedTv(phone, home.webOsTv);
  await seedPairedTv(phone, home.googleTv);
  home.webOsTv.setState({ power: 'off' });
  await openPairedApp();
  await openTvList(page);
  await saveScreenshot('tvs');

  await pressRow(page, 'LG OLED');
  await page.getByRole('radio', { name: 'Living room' }).click();
  await saveScreenshot('tv-details-unreachable');

  await pressRow(page, 'Pair again');
  await saveScreenshot('tv-pair-again');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Rename');
  await saveScreenshot('tv-rename');

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('tv-delete');
});

test('a Samsung TV', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.tizenTv.prompt.automaticAnswer = 'ignore';
  await openPairedApp();
  await openTvList(page);
  await pressButton(page, 'Add TV');
  await page.getByRole('tab', { name: 'Samsung' }).click();
  await saveScreenshot('tv-samsung-add');

  await pressRow(page, 'Samsung QLED');
  await expect.poll(() => home.tizenTv.prompt.isVisible).toBe(true);
  home.tizenTv.prompt.accept();
  await page.getByRole('radio', { name: 'Living room' }).click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await saveScreenshot('tv-samsung-details');

  await page.reload();
  await pressRow(page, 'Why is my TV black');
  await expect(page.getByText('Choose the input on the TV')).toBeVisible();
  await saveScreenshot('tv-samsung-black-screen');

  await pressButton(page, 'Choose the input on the TV');
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshot('tv-samsung-input-list');
});

test("a TV's identity", async ({ page, home, phone, openPairedApp, saveScreenshot }) => {
  const { webOsTv, googleTv, network } = home;
  googleTv.announcesMacAddress = false;
  await seedPairedTv(phone, webOsTv);
  await seedPairedTv(phone, googleTv);
  webOsTv.refusalReason = 'too many pairing requests';
  await openPairedApp();
  await openTvList(page);
  await pressRow(page, 'Bedroom TV');
  await pressRow(page, 'Wake address');
  await page.getByLabel("TV's MAC address").fill('3c:8d:20');
  await pressButton(page, 'Save');
  await saveScreenshot('tv-identity-mac-address');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Go back');
  await pressRow(page, 'LG OLED');
  await expect(page.getByText(/too many pairing requests/)).toBeVisible();
  await saveScreenshot('tv-identity-refused');

  webOsTv.replaceCertificate();
  await expect(page.getByText('Trust this TV')).toBeVisible({ timeout: 15_000 });
  await saveScreenshot('tv-identity-certificate');

  webOsTv.setState({ power: 'off' });
  const profile = {
    name: 'Kitchen TV',
    deviceId: 'kitchen',
    ip: webOsTv.ip,
    macAddresses: ['02:00:00:00:99:09'],
  };
  home.networkTvs.push(await new FakeWebOsTv(network, profile).start());
  await expect(page.getByText('Not at its address')).toBeVisible({ timeout: 15_000 });
  await saveScreenshot('tv-identity-other-device');

  await pressButton(page, 'Pair again');
  await pressRow(page, 'Kitchen TV');
  await expect(page.getByText('Keep both TVs')).toBeVisible();
  await saveScreenshot('tv-identity-warning');
});
