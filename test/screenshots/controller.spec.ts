import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { createTouchscreen, openController } from '../support/browser/pageTouches';
import { rotateToLandscape } from './rotateToLandscape';
import { test } from './screenshotFixture';

async function toggleSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
}

async function holdControls(page: Page) {
  const { touchControl, cancelTouches } = await createTouchscreen(page);
  await (await touchControl('Left stick')).moveBy(30, -28);
  await touchControl('RT');
  await touchControl('A');
  return cancelTouches;
}

test('Controller', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  const releaseControls = await holdControls(page);
  await saveScreenshot('controller-gamepad');
  await releaseControls();

  await openTab(page, 'Swipe');
  await saveScreenshot('controller-swipe');
  await openTab(page, 'Trackpad');
  await saveScreenshot('controller-trackpad');
});

test('keyboard', async ({ page, home, openPairedApp, saveScreenshot }) => {
  const field = page.getByLabel('Text to type on the box');
  await openPairedApp();
  await openController(page);
  await pressButton(page, 'Keyboard');
  await toggleSwitch(page, 'Ctrl');
  await saveScreenshot('keyboard');

  await toggleSwitch(page, 'Ctrl');
  await toggleSwitch(page, 'More keys');
  await saveScreenshot('keyboard-more-keys');

  await field.fill('https://example.com/ember-ridge/guide');
  await expect(page.getByRole('button', { name: 'Open on the box' })).toBeVisible();
  await saveScreenshot('keyboard-link');

  await field.fill('Pässwort1');
  await pressButton(page, 'Enter');
  await expect(page.getByRole('alert')).toContainText("can't type ä");
  await saveScreenshot('keyboard-untypable');

  await toggleSwitch(page, 'Hide text');
  await field.fill('Passwort1');
  await home.pc.stopAgent();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot('keyboard-hidden-disconnected');
});

test('large gamepad', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  await pressButton(page, 'Large pad');
  await rotateToLandscape(page);
  await saveScreenshot('large-pad-idle');

  await toggleSwitch(page, 'Retro');
  await saveScreenshot('large-pad-retro');
  await toggleSwitch(page, 'Retro');

  await pressButton(page, 'Keyboard');
  await toggleSwitch(page, 'More keys');
  await saveScreenshot('large-pad-more-keys');

  // A desktop browser shows no keyboard, so the viewport shrinks by the height of one.
  const { width, height } = page.viewportSize();
  await toggleSwitch(page, 'More keys');
  await page.setViewportSize({ width, height: Math.round(height * 0.48) });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('large-pad-keyboard');

  await page.setViewportSize({ width, height });
  await pressButton(page, 'Close keyboard');
  await holdControls(page);
  await saveScreenshot('large-pad');

  await home.pc.stopAgent();
  await expect(page.getByRole('alert')).toContainText('Living room is unreachable');
  await saveScreenshot('large-pad-unreachable');
});

test('large trackpad', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  await openTab(page, 'Trackpad');
  await pressButton(page, 'Large pad');
  await saveScreenshot('large-pad-trackpad');
});

test('Controller faults', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.input.hasUinputAccess = false;
  await openPairedApp();
  await openTab(page, 'Controller');
  await expect(page.getByRole('alert')).toContainText("can't create a controller");
  await saveScreenshot('controller-no-access');

  await home.pc.stopAgent();
  await expect(page.getByRole('alert')).toContainText('The connection went quiet');
  await saveScreenshot('controller-reconnecting');

  home.conditions.setState({ isOffline: true });
  await expect(page.getByRole('alert')).toContainText('Connect to your home network');
  await saveScreenshot('controller-offline');

  await home.pc.startAgent();
  home.pc.revokeAllDevices();
  home.conditions.setState({ isOffline: false });
  await expect(page.getByRole('alert')).toContainText('no longer paired');
  await saveScreenshot('controller-revoked');
});

test('Diagnostics', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.network.setMdnsBlocked(true);
  await openPairedApp();
  await openController(page);
  await pressButton(page, 'Diagnostics');
  await expect(page.getByText('Fallback IP')).toBeVisible();
  await expect(page.getByText('Controller latency')).toBeVisible();
  await saveScreenshot('diagnostics');

  await home.pc.stopAgent();
  await expect(page.getByText('Last known', { exact: true })).toBeVisible();
  await saveScreenshot('diagnostics-unreachable');

  await home.pc.startAgent();
  home.pc.revokeAllDevices();
  await expect(page.getByRole('alert')).toContainText('no longer paired');
  await saveScreenshot('diagnostics-revoked');
});
