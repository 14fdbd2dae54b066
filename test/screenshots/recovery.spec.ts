import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('the recovery screen', async ({ page, home, openApp, saveScreenshot }) => {
  // React logs each error that a boundary catches, and Expo covers the page with a logged error.
  await page.addInitScript(() => {
    const ignoreCall = () => undefined;
    Object.defineProperty(console, 'error', { get: () => ignoreCall, set: ignoreCall });
  });
  home.conditions.setState({ isDatabaseFailing: true });
  await openApp();
  await expect(page.getByText("Armrest can't open its data")).toBeVisible();
  await saveScreenshot('recovery');

  await pressButton(page, 'Start over');
  await expect(page.getByText('Start over?')).toBeVisible();
  await saveScreenshot('recovery-start-over');

  await pressButton(page, 'Yes, start over');
  await expect(page.getByText(/couldn't start over/)).toBeVisible();
  await saveScreenshot('recovery-start-over-failed');

  home.conditions.setState({ isDatabaseFailing: false, isKeychainFailing: true });
  await pressButton(page, 'Retry');
  await expect(page.getByText(/Unlock your phone/)).toBeVisible();
  await saveScreenshot('recovery-keychain');

  home.conditions.setState({ isKeychainHung: true });
  await pressButton(page, 'Retry');
  await expect(page.getByText(/storage isn't answering/)).toBeVisible({ timeout: 30_000 });
  await saveScreenshot('recovery-timeout');
});
