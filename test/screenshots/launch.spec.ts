import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('a lost launch response', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.stopSteam();
  home.pc.machine.installProgram('steam', () => {
    void home.pc.stopAgent();
    return {};
  });
  await openPairedApp();
  await openTab(page, 'Games');
  await pressButton(page, 'Tidewalker');
  await expect(page.getByText('Waiting for Steam…')).toBeVisible();
  home.pc.steam.startSteam();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
  await saveScreenshot('play-launch-sent');

  await home.pc.startAgent();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Launch again' })).toBeInViewport();
  await saveScreenshot('play-launch-unconfirmed');
});
