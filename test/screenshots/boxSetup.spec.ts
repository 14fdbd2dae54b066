import { expect } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('Setting up a new box', async ({ page, home, openApp, saveScreenshot }) => {
  home.pc.hardware.setWakeOnLanEnabled(false);
  await openApp();
  await pressButton(page, 'Show me how');
  await expect(page.getByText('Open Konsole')).toBeVisible();
  await saveScreenshot('setup-guide');

  await pressButton(page, 'Scan QR');
  await pressButton(page, 'Scan bazzite');
  await page.getByRole('textbox').fill('Living room');
  await pressButton(page, 'Continue');
  const tvRow = page.getByRole('button', { name: /LG OLED/ });
  await expect(tvRow).toBeVisible();
  await saveScreenshot('setup-tv-offer');

  await tvRow.click();
  await expect(page.getByText('On screen now')).toBeVisible();
  await saveScreenshot('setup-tv-input');

  await pressButton(page, "Yes, that's it");
  await expect(page.getByText(/^Wake-on-LAN is off/)).toBeVisible();
  await expect(page.getByText(/^This phone works as a controller/)).toBeVisible();
  await saveScreenshot('setup-readiness');
});
