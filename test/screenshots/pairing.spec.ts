import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { expect, type Page } from '@playwright/test';
import { seedPinFailures } from '../support/agent/seedPinFailures';
import { enterPin, openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

async function openPinEntry(page: Page) {
  await pressButton(page, 'Enter PIN');
  await page.getByRole('radio', { name: /bazzite/ }).click();
}

test('Welcome and pairing by PIN', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await expect(page.getByText('Set up your box')).toBeVisible();
  await saveScreenshot('welcome');

  await openPinEntry(page);
  await expect(page.getByRole('button', { name: '0', exact: true })).toBeInViewport({ ratio: 1 });
  await enterPin(page, '705');
  await saveScreenshot('pairing-pin');

  await enterPin(page, '111');
  await expect(page.getByText('Incorrect PIN')).toBeVisible();
  await saveScreenshot('pairing-incorrect-pin');

  await enterPin(page, SIMULATED_PIN);
  await expect(page.getByText('Box paired')).toBeVisible();
  await saveScreenshot('pairing-name');
});

test('an expired PIN', async ({ page, home, openApp, saveScreenshot }) => {
  await openApp();
  await openPinEntry(page);
  home.pc.clockOffsetMs = 5 * 60_000;
  await enterPin(page, SIMULATED_PIN);
  await expect(page.getByText('That PIN has expired')).toBeVisible();
  await saveScreenshot('pairing-expired-pin');
});

test('locked pairing', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openPinEntry(page);
  await enterPin(page, '111111'.repeat(5));
  await expect(page.getByText('Too many wrong PINs')).toBeVisible();
  await saveScreenshot('pairing-locked');
});

test('the last PIN attempt', async ({ page, home, openApp, saveScreenshot }) => {
  await seedPinFailures(home.pc, 13);
  await openApp();
  await openPinEntry(page);
  await enterPin(page, '111111');
  await expect(page.getByText('One try left')).toBeVisible();
  await saveScreenshot('pairing-last-attempt');
});

test('pairing among several boxes', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await pressButton(page, 'Fleet');
  await pressButton(page, 'Add box');
  await expect(page.getByText(/Paired/)).toBeVisible();
  await expect(page.getByText('Choose your box')).toBeVisible();
  await saveScreenshot('pairing-choose-box');

  await page.getByRole('radio', { name: /steamdeck/ }).click();
  await pressButton(page, 'Show on TV');
  await expect(page.getByText('The code is on your TV')).toBeVisible();
  await expect(page.getByText('The code is on your TV')).toBeHidden();
  await pressButton(page, 'Show on TV');
  await expect(page.getByText(/once a minute/)).toBeVisible();
  await saveScreenshot('pairing-show-too-soon');
});

test('pairing by address', async ({ page, home, openApp, saveScreenshot }) => {
  home.network.setMdnsBlocked(true);
  await openApp();
  await pressButton(page, 'Enter PIN');
  await expect(page.getByText(/No box found yet/)).toBeVisible();
  await saveScreenshot('pairing-address');

  await page.getByRole('textbox').fill('127.0.1.99');
  await enterPin(page, SIMULATED_PIN);
  await expect(page.getByText(/Can't reach the box/)).toBeVisible();
  await expect(page.getByText(/No box found yet/)).toBeHidden();
  await saveScreenshot('pairing-unreachable');

  home.conditions.setState({ isOffline: true });
  await expect(page.getByText('Connect to your home network')).toBeVisible();
  await saveScreenshot('pairing-offline');

  await openTab(page, 'Scan QR');
  await pressButton(page, 'Scan bazzite');
  await saveScreenshot('pairing-qr-offline');
});

test('pairing by QR code', async ({ page, home, openApp, saveScreenshot }) => {
  home.pc.systemd.setSession('unknown');
  await openApp();
  await pressButton(page, 'Scan QR');
  await expect(page.getByText('On your network')).toBeVisible();
  await saveScreenshot('pairing-qr');

  const text = JSON.stringify({ ...(await home.pc.openPairing()), fp: '0'.repeat(64) });
  home.conditions.setState({ visibleQrCodes: [{ label: 'Scan code', text }] });
  await pressButton(page, 'Scan code');
  await expect(page.getByText("fingerprint doesn't match")).toBeVisible();
  await saveScreenshot('pairing-fingerprint-mismatch');

  await page.getByRole('button', { name: /bazzite.*Show on TV/ }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshot('pairing-command');
});

test('pairing without permissions', async ({ page, home, openApp, saveScreenshot }) => {
  home.conditions.setState({ isCameraDenied: true, isLocalNetworkDenied: true });
  await openApp();
  await pressButton(page, 'Scan QR');
  await expect(page.getByText('Local network access is off')).toBeVisible();
  await saveScreenshot('pairing-permissions-denied');

  await pressButton(page, 'Enter PIN instead');
  await saveScreenshot('pairing-pin-access-denied');
});
