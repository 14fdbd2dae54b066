import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { openController } from '../support/browser/pageTouches';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { LONGEST_BOX_NAME, test } from './screenshotFixture';

const LONGEST_TV_NAME = 'Television in the upstairs guest bedroom';

test.beforeEach(async ({ page, home, phone, openApp }) => {
  await seedPairedBox(phone, home.pc, LONGEST_BOX_NAME);
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await openTab(page, 'Remote');
  await page.getByRole('button', { name: 'LG OLED' }).click();
  await pressButton(page, 'Manage');
  await pressButton(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill(LONGEST_TV_NAME);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('40-character box and TV names', async ({ page, home, saveScreenshot }) => {
  await page.getByText('Box on this TV').scrollIntoViewIfNeeded();
  await saveScreenshot('long-names-tv-details');

  await pressButton(page, 'Go back');
  await saveScreenshot('long-names-remote');

  await openController(page);
  await pressButton(page, 'Diagnostics');
  await saveScreenshot('long-names-diagnostics');

  await pressButton(page, 'Go back');
  await openTab(page, 'Games');
  await expect(page.getByTestId('cover-Tidewalker').last()).toBeVisible();
  home.pc.hardware.setWakeOnLanEnabled(false);
  await home.pc.power.shutDownTo('asleep');
  await expect(page.getByRole('alert')).toContainText('is unreachable');
  await saveScreenshot('long-names-games');

  await pressButton(page, 'Tidewalker');
  await expect(page.getByText(`Waking ${LONGEST_BOX_NAME}…`)).toBeVisible();
  await saveScreenshot('long-names-play');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Controller');
  await saveScreenshot('long-names-controller');

  await openTab(page, 'Dashboard');
  await pressButton(page, 'Why is my TV black?');
  await expect(page.getByText("The box isn't answering", { exact: true })).toBeVisible();
  await saveScreenshot('long-names-black-screen');
});
