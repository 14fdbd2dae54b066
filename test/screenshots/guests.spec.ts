import { addGuestPhone, expireGuests, showGuestCode } from '@armrest/dev/phone/otherPhones';
import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { rotateToLandscape } from './rotateToLandscape';
import { test } from './screenshotFixture';

test('Phones and invitations', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await addGuestPhone(home);
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /Phones and guests/ }).click();
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await saveScreenshot('phones');

  await page.getByRole('button', { name: /Invite a guest/ }).click();
  await expect(page.getByText(/^Code works for/)).toBeVisible();
  await saveScreenshot('phones-invite-guest');
  await pressButton(page, 'Done');

  await page.getByRole('button', { name: /Add a phone/ }).click();
  await expect(page.getByText(/^PIN \d/)).toBeVisible();
  await saveScreenshot('phones-add');
  await home.pc.openPairing();
  await expect(page.getByText('This code no longer works')).toBeVisible();
  await saveScreenshot('phones-code-closed');
  await pressButton(page, 'Done');

  await pressButton(page, 'Remove Pixel 9');
  await saveScreenshot('phones-remove');
  await pressButton(page, 'Cancel');

  await home.pc.stopAgent();
  await expect(page.getByRole('alert').last()).toContainText('Living room is unreachable');
  await saveScreenshot('phones-unreachable');
});

test("Show on TV during a guest's visit", async ({ page, home, openApp, saveScreenshot }) => {
  await addGuestPhone(home);
  await openApp();
  await pressButton(page, 'Scan QR');
  await page.getByRole('button', { name: /bazzite.*Show on TV/ }).click();
  await expect(page.getByText(/^The box keeps its code off the TV/)).toBeVisible();
  await saveScreenshot('pairing-guest-present');
});

test('Guest pad', async ({ page, home, openApp, saveScreenshot }) => {
  await showGuestCode(home);
  await openApp();
  await pressButton(page, 'Scan QR');
  await pressButton(page, 'Scan guest code');
  await expect(page.getByText(/Player 1/)).toBeVisible();
  expireGuests(home);
  await expect(page.getByText('Thanks for playing')).toBeVisible();
  await saveScreenshot('guest-ended');

  await pressButton(page, 'Scan a new code');
  await pressButton(page, 'Scan guest code');
  await expect(page.getByText(/^That code was used/)).toBeVisible();
  await saveScreenshot('guest-code-used');

  await showGuestCode(home);
  await pressButton(page, 'Scan again');
  await pressButton(page, 'Scan guest code');
  await rotateToLandscape(page);
  await expect(page.getByText(/Player 1/)).toBeVisible();
  await saveScreenshot('guest-pad');

  await home.pc.stopAgent();
  await expect(page.getByText('Living room is unreachable')).toBeVisible();
  await saveScreenshot('guest-unreachable');
});
