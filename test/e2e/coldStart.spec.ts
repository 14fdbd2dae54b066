import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewFixture';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';

test('one tap goes from a cold start with everything off to a running game', async ({
  page,
  home,
  phone,
  openApp,
}) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await expect(page.getByText('Continue playing')).toBeVisible();
  home.webOsTv.setState({ power: 'off', inputId: 'HDMI_1' });
  await openTab(page, 'Actions');
  await pressButton(page, 'Power off');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, power off');
  await expect(page.getByText('Living room · Off')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Living room is off')).toBeVisible();

  await page.getByRole('button', { name: /^Tidewalker/ }).click();

  await expect(page.getByText('Now playing')).toBeVisible();
  expect(home.webOsTv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
  expect(home.pc.steam.getRunningAppId()).toBe(getSimulatedAppId('Tidewalker'));
});
