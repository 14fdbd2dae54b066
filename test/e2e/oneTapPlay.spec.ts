import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewFixture';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';

test.beforeEach(async ({ page, home, phone, openApp }) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await openTab(page, 'Games');
  await expect(page.getByRole('button', { name: 'Tidewalker' })).toBeVisible();
  home.webOsTv.setState({ power: 'off', inputId: 'HDMI_1' });
  await home.pc.power.shutDownTo('off');
  await expect(page.getByRole('button', { name: 'Turn on Living room' })).toBeVisible();
});

test('one tap goes from everything off to a running game', async ({ page, home }) => {
  await pressButton(page, 'Tidewalker');

  await expect(page.getByText('Launching Tidewalker…')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(home.webOsTv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
  expect(home.pc.steam.getRunningAppId()).toBe(getSimulatedAppId('Tidewalker'));
});

test('a tap beside the sheet does not cancel the sequence', async ({ page, home }) => {
  home.pc.hardware.setWakeOnLanEnabled(false);
  await pressButton(page, 'Tidewalker');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();

  await page.mouse.click(100, 60);
  home.pc.hardware.setWakeOnLanEnabled(true);

  await expect(page.getByText('Launching Tidewalker…')).toBeVisible();
});
