import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect, type Page } from '@playwright/test';
import { pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { LONGEST_BOX_NAME, test } from './screenshotFixture';

async function swipeCardLeft(page: Page, hostname: string) {
  const bounds = await page.getByText(hostname).boundingBox();
  await page.mouse.move(260, bounds.y);
  await page.mouse.down();
  await page.mouse.move(60, bounds.y, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, home, phone, openPairedApp }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - 42 * 60_000);
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  await openPairedApp();
  await pressButton(page, 'Fleet');
  await expect(page.getByText('2 online')).toBeVisible();
});

test('Fleet', async ({ page, home, saveScreenshot }) => {
  await saveScreenshot('fleet');

  home.handheld.revokeAllDevices();
  await home.pc.stopAgent();
  await expect(page.getByText('1 unreachable')).toBeVisible();
  await saveScreenshot('fleet-unavailable');
});

test('renaming and deleting a box', async ({ page, home, saveScreenshot }) => {
  await swipeCardLeft(page, 'steamdeck.local');
  await saveScreenshot('fleet-swiped');

  await pressButton(page, 'Rename Steam Deck');
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport();
  await saveScreenshot('fleet-rename');

  await page.getByRole('textbox').fill(`${LONGEST_BOX_NAME}3`);
  await pressButton(page, 'Save');
  await saveScreenshot('fleet-rename-error');

  await page.getByRole('textbox').fill(LONGEST_BOX_NAME);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveScreenshot('fleet-long-name');

  home.conditions.setState({ isOffline: true });
  await expect(page.getByText('2 unreachable')).toBeVisible();
  await saveScreenshot('fleet-offline');

  await swipeCardLeft(page, 'steamdeck.local');
  await saveScreenshot('fleet-swiped-long-name');

  await pressButton(page, `Delete ${LONGEST_BOX_NAME}`);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await saveScreenshot('fleet-delete');
});
