import { CAPABILITY_NAMES } from '@armrest/agent/src/capabilities';
import { startSteamCrashLoop } from '@armrest/dev/simulatedBox/systemd/steamCrashLoop';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from './screenshotFixture';

test('a crashing Steam', async ({ page, home, openPairedApp, saveScreenshot }) => {
  startSteamCrashLoop(home.pc);
  await openPairedApp();
  await pressButton(page, 'Why is my TV black?');
  await expect(page.getByRole('alert').getByText('Steam keeps crashing')).toBeVisible();
  await saveScreenshot('black-screen-steam');
});

test('box volume without a level', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.audio.hasCecVolume = true;
  await openPairedApp();
  await openTab(page, 'Remote');
  // A small screen has the box's volume in a sheet.
  const sheetButton = page.getByRole('button', { name: 'Sound and media' });
  await expect(page.getByRole('button', { name: 'Guide' })).toBeEnabled();
  if (await sheetButton.isVisible()) await sheetButton.click();
  await page.getByText('Level is on the TV').waitFor();
  await saveScreenshot('remote-cec-volume');

  home.pc.audio.isPipeWireRunning = false;
  await page.getByText("isn't reporting its volume").waitFor();
  await saveScreenshot('remote-pipewire-stopped');
});

test('services that stop refreshing', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await pressButton(page, 'Edit');
  await expect(page.getByText('Watched and suggested')).toBeVisible();
  home.pc.machine.installProgram('systemctl', () => ({ exitCode: 1 }));
  await expect(page.getByText("isn't reporting its services")).toBeVisible();
  await saveScreenshot('services-refresh-failed');
});

test.describe('with an agent that lacks capabilities', () => {
  const MISSING_NAMES = ['steam-health', 'controllers', 'screen'];

  test.beforeEach(() => {
    for (const name of MISSING_NAMES) CAPABILITY_NAMES.splice(CAPABILITY_NAMES.indexOf(name), 1);
  });

  test.afterEach(() => {
    CAPABILITY_NAMES.push(...MISSING_NAMES);
  });

  test('Update the agent', async ({ page, openPairedApp, saveScreenshot }) => {
    await openPairedApp();
    await pressButton(page, 'Why is my TV black?');
    await expect(page.getByText('Update the agent')).toBeVisible();
    await saveScreenshot('update-agent-notice');

    await pressButton(page, 'Show the steps');
    await expect(page.getByText('Open a terminal on the box')).toBeInViewport();
    await saveScreenshot('update-agent-steps');
  });

  test('Controllers and Show screen', async ({ page, openPairedApp, saveScreenshot }) => {
    await openPairedApp();
    await openTab(page, 'Actions');
    await pressButton(page, 'Controllers');
    await saveScreenshot('controllers-old-agent');
    await pressButton(page, 'Go back');

    await openTab(page, 'Controller');
    await openTab(page, 'Trackpad');
    await pressButton(page, 'Show screen');
    await saveScreenshot('screen-old-agent');
  });
});
