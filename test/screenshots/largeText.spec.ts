import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

/** Runs in the page. A browser has no font scale, so this enlarges the texts that a phone would. */
function enlargeTexts() {
  for (const text of document.querySelectorAll<HTMLElement>('div[dir=auto]')) {
    const isIcon = text.style.fontFamily.includes('feather');
    if (!isIcon && !text.closest('[role=tab]')) text.style.zoom = '1.6';
  }
}

test('large text', { tag: '@main' }, async ({ page, home, phone, openApp, saveScreenshot }) => {
  home.handheld.machine.writeFile('/sys/firmware/acpi/platform_profile', 'balanced-performance');
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await expect(page.getByText('Balanced performance')).toBeVisible();
  await page.evaluate(enlargeTexts);
  await page
    .getByText('Balanced performance')
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await saveScreenshot('large-text-dashboard');

  await openTab(page, 'Remote');
  await openTab(page, 'TV');
  await expect(page.getByLabel('TV volume 18')).toBeVisible();
  await page.evaluate(enlargeTexts);
  await saveScreenshot('large-text-remote');

  await pressButton(page, 'Fleet');
  await expect(page.getByLabel('Battery 82%')).toBeVisible();
  await page.evaluate(enlargeTexts);
  await saveScreenshot('large-text-fleet');
});
