import { expect } from '@playwright/test';
import { doubleTapControl } from '../support/browser/doubleTapCover';
import { openTab } from '../support/browser/pageActions';
import { test } from '../support/browser/previewFixture';

test('a double tap on a switch toggles it once', async ({ page, openPairedApp }) => {
  await openPairedApp();
  await openTab(page, 'Logs');
  const errorsOnlySwitch = page.getByRole('switch', { name: 'Warnings and errors only' });

  await doubleTapControl(errorsOnlySwitch);

  await expect(errorsOnlySwitch).toBeChecked();
});

test('a double tap opens a sheet, and a later tap on its backdrop closes it', async ({
  page,
  openPairedApp,
}) => {
  await openPairedApp();
  await openTab(page, 'Actions');

  await doubleTapControl(page.getByRole('button', { name: 'Switch to Desktop' }));
  await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
