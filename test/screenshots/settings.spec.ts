import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

const DAY_MS = 24 * 60 * 60 * 1000;

test('Settings, About and Paywall', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  home.conditions.setState({ clockOffsetMs: 2 * DAY_MS });
  await pressButton(page, 'Settings');
  await expect(page.getByText('5 days left in your trial')).toBeVisible();
  await saveScreenshot('settings');

  await page.getByRole('button', { name: /^Armrest 1/ }).click();
  await saveScreenshot('about');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  home.conditions.setState({ clockOffsetMs: 8 * DAY_MS });
  await expect(page.getByText('Your trial has ended')).toBeVisible();
  await saveScreenshot('paywall');

  await pressButton(page, 'Restore purchase');
  await expect(page.getByText(/No purchase was found/)).toBeVisible();
  await saveScreenshot('paywall-nothing-to-restore');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Buy');
  await expect(page.getByText('Armrest is unlocked')).toBeVisible();
  await saveScreenshot('settings-unlocked');

  home.conditions.setState({ installedAtMs: Date.now(), clockOffsetMs: 0 });
  await expect(page.getByText(/^Free for 7 days/)).toBeVisible();
});
