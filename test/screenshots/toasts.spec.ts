import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { openController } from '../support/browser/pageTouches';
import { rotateToLandscape } from './rotateToLandscape';
import { test } from './screenshotFixture';

// `saveScreenshot` fails when a toast covers a control.

/** Fails when the toast that `triggerToast` causes moves or resizes the button `buttonName`. */
async function expectStableButton(
  page: Page,
  buttonName: string,
  triggerToast: () => Promise<void>,
) {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await button.hover({ force: true });
  const initialBounds = await button.boundingBox();
  await triggerToast();
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
  expect(await button.boundingBox()).toEqual(initialBounds);
}

/** The toast has a long message and an action, and stays for 10 s. */
async function showSleepFailure(page: Page) {
  await openTab(page, 'Actions');
  await pressButton(page, 'Sleep');
  await pressButton(page, 'Put to sleep');
  await expect(page.getByRole('status')).toContainText('is still on');
}

test.describe('a toast with an action', () => {
  test.beforeEach(async ({ page, home, openPairedApp }) => {
    home.pc.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };
    await openPairedApp();
    await showSleepFailure(page);
  });

  test('sits above a tall sheet', async ({ page, saveScreenshot }) => {
    await pressButton(page, 'Sleep');
    await page.getByRole('radio', { name: /^After a while/ }).click();

    await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
    await saveScreenshot('toast-sheet');
  });

  test("replaces the Controller's title", async ({ page, saveScreenshot }) => {
    await openTab(page, 'Controller');

    await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
    await saveScreenshot('toast-gamepad');
  });

  test("sits below the large pad's toolbar", async ({ page, saveScreenshot }) => {
    await openTab(page, 'Controller');
    await pressButton(page, 'Large pad');
    await rotateToLandscape(page);

    await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
    await saveScreenshot('toast-large-pad');
  });

  test("opens in full from Remote's header", async ({ page, saveScreenshot }) => {
    await openTab(page, 'Remote');
    await page.getByRole('status').getByRole('button').click();

    await expect(page.getByRole('dialog').getByRole('button', { name: 'Show log' })).toBeVisible();
    await saveScreenshot('toast-expanded');
  });
});

test('a toast moves no key of the keyboard', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openController(page);
  await pressButton(page, 'Keyboard');

  await expectStableButton(page, 'Enter', () => pressButton(page, 'Paste from phone'));
  await saveScreenshot('toast-keyboard');
});

test('a toast moves no key of the PIN keypad', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await pressButton(page, 'Enter PIN');
  await page.getByRole('radio', { name: /bazzite/ }).click();

  await expectStableButton(page, '0', () => pressButton(page, 'Paste PIN'));
  await saveScreenshot('toast-pin');
});

test('a toast sits above a footer', async ({ page, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await openTab(page, 'Actions');
  await page.getByRole('button', { name: /^Share a report/ }).click();
  // A desktop browser has no share sheet.
  await pressButton(page, 'Share');

  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('toast-footer');
});
