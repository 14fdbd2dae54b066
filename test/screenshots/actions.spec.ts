import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { LONGEST_BOX_NAME, test } from './screenshotFixture';

async function openConfirmation(page: Page, actionName: string) {
  await pressButton(page, actionName);
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
}

test('Actions', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'));
  await openPairedApp();
  await openTab(page, 'Actions');
  await expect(page.getByText('Destructive')).toBeVisible();
  await saveScreenshot('actions');

  await openConfirmation(page, 'Power off');
  await saveScreenshot('actions-first-confirmation');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Yes, power off' })).toBeEnabled();
  await saveScreenshot('actions-second-confirmation');

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('running an action', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.machine.installProgram('steamos-session-select', () => ({}));
  await openPairedApp();
  await openTab(page, 'Actions');
  await openConfirmation(page, 'Restart display session');
  await saveScreenshot('actions-confirmation');

  await pressButton(page, 'Restart session');
  await expect(page.getByText('Display session restarted')).toBeVisible();
  await saveScreenshot('actions-result');

  // The agent rate-limits a switch within 90 s of the restart.
  home.pc.clockOffsetMs = 90_000;
  await openConfirmation(page, 'Switch to Desktop');
  await pressButton(page, 'Go to Desktop');
  await expect(page.getByText(/^[1-9]\d* s$/)).toBeVisible();
  await saveScreenshot('actions-progress');
});

test('a failed action', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };
  await openPairedApp();
  await openTab(page, 'Actions');
  await openConfirmation(page, 'Sleep');
  await pressButton(page, 'Put to sleep');
  await expect(page.getByText('is still on')).toBeVisible();
  await saveScreenshot('actions-failure');

  await pressButton(page, 'Show log');
  await expect(page.getByText('active block inhibitor')).toBeVisible();
  await saveScreenshot('actions-failure-log');
});

test('disabled actions', async ({ page, home, phone, openApp, saveScreenshot }) => {
  home.pc.machine.removeProgram('steamos-session-select');
  await seedPairedBox(phone, home.pc, LONGEST_BOX_NAME);
  await openApp();
  await openTab(page, 'Actions');
  await expect(page.getByText('This box has no Game Mode')).toHaveCount(2);
  await saveScreenshot('actions-unsupported');

  await home.pc.stopAgent();
  await expect(page.getByRole('button', { name: 'Reboot' })).toBeDisabled();
  await saveScreenshot('actions-unreachable');

  await home.pc.startAgent();
  home.pc.revokeAllDevices();
  await expect(page.getByRole('button', { name: 'Pair again' })).toBeVisible();
  await saveScreenshot('actions-revoked');
});

test('actions that cannot load', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await home.pc.stopAgent();
  await openTab(page, 'Actions');
  await expect(page.getByText("Couldn't load the actions")).toBeVisible();
  await saveScreenshot('actions-error');
});

test('Actions opened offline', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  home.conditions.setState({ isOffline: true });
  await expect(page.getByText('Connect to your home network')).toBeVisible();
  await openTab(page, 'Actions');
  await expect(page.getByText('Troubleshoot')).toBeVisible();
  await saveScreenshot('actions-offline');
});
