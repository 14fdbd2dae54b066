import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { createTouchscreen, openController } from '../support/browser/pageTouches';
import { test } from './screenshotFixture';

/** A desktop browser ignores the orientation lock. */
async function rotateToLandscape(page: Page) {
  const { width, height } = page.viewportSize();
  const hasNotch = test.info().project.name === 'phone';
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 0, left: 59, right: 59, bottom: 21 } : { top: 0, bottom: 0 },
  });
  await page.setViewportSize({ width: height, height: width });
}

async function holdControls(page: Page) {
  const { touchControl, cancelTouches } = await createTouchscreen(page);
  await (await touchControl('Left stick')).moveBy(30, -28);
  await touchControl('RT');
  await touchControl('A');
  return cancelTouches;
}

test('Controller', { tag: '@main' }, async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  await expect(page.getByText(/^(Player |P)1 · \d+ ms/)).toBeVisible();
  const releaseControls = await holdControls(page);
  await saveScreenshot('controller-gamepad');
  await releaseControls();

  await openTab(page, 'Swipe');
  await saveScreenshot('controller-swipe');
  await openTab(page, 'Trackpad');
  await saveScreenshot('controller-trackpad');

  await pressButton(page, 'Keyboard');
  await page.getByLabel('Text to type on the box').fill('ember é');
  await pressButton(page, 'Send');
  await expect(page.getByText(/can't type/)).toBeVisible();
  await saveScreenshot('controller-keyboard');
});

test('large gamepad', { tag: '@main' }, async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  await pressButton(page, 'Large pad');
  await rotateToLandscape(page);
  await saveScreenshot('large-pad-idle');

  await pressButton(page, 'Keyboard');
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshot('large-pad-keyboard');

  await pressButton(page, 'Done');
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

test(
  'Controller faults',
  { tag: '@main' },
  async ({ page, home, openPairedApp, saveScreenshot }) => {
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
  },
);

test('Diagnostics', { tag: '@main' }, async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  home.network.setMdnsBlocked(true);
  await openController(page);
  await pressButton(page, 'Diagnostics');
  await expect(page.getByText('Fallback IP')).toBeVisible();
  await expect(page.getByText('Controller latency')).toBeVisible();
  await saveScreenshot('diagnostics');

  home.pc.revokeAllDevices();
  await expect(page.getByRole('alert')).toContainText('no longer paired');
  await saveScreenshot('diagnostics-revoked');
});
