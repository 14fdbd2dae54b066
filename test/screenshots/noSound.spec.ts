import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('No sound', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.audio.setActiveOutput('bluetooth');
  home.pc.audio.isPipeWireRunning = false;
  await openPairedApp();
  await openTab(page, 'Actions');
  await pressButton(page, 'No sound');
  await expect(page.getByText('The sound system has stopped', { exact: true })).toBeVisible();
  await saveScreenshot('no-sound-stopped');

  home.pc.audio.isPipeWireRunning = true;
  await expect(page.getByText("The sound isn't going to the TV")).toBeVisible();
  await saveScreenshot('no-sound-wrong-output');

  await pressButton(page, 'Play on Digital Stereo (HDMI)');
  await expect(page.getByText('Still silent?')).toBeVisible();
  await saveScreenshot('no-sound-no-cause');
});
