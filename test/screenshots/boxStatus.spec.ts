import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { DISPLAY_MANAGER_UNIT } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { expect } from '@playwright/test';
import { enterPin, openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

test.beforeEach(async ({ page, home, phone, openApp }) => {
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await expect(page.getByText(/^Online/)).toBeVisible();
});

test('an agent error and a changed key', async ({ page, home, saveScreenshot }) => {
  for (const box of home.boxes) box.setTelemetryFailing(true);
  await expect(page.getByText('The box is on, but sends no readings')).toBeVisible();
  await saveScreenshot('dashboard-agent-error');

  home.pc.setTelemetryFailing(false);
  await home.pc.reinstallAgent();
  await expect(page.getByText("This box isn't recognized")).toBeVisible();
  await saveScreenshot('dashboard-key-changed');

  await pressButton(page, 'Fleet');
  await expect(page.getByText('1 agent error')).toBeVisible();
  await saveScreenshot('fleet-faults');
});

test('a reinstall at another address', async ({ page, home, saveScreenshot }) => {
  home.pc.ip = '127.0.1.77';
  await home.pc.reinstallAgent();
  await home.pc.openPairing();
  await expect(page.getByText('An unpaired box called bazzite')).toBeVisible();
  await saveScreenshot('dashboard-reinstall-hint');

  await pressButton(page, 'Fleet');
  await expect(page.getByText('1 online')).toBeVisible();
  await saveScreenshot('fleet-reinstall-hint');

  await pressButton(page, 'Pair again');
  await enterPin(page, SIMULATED_PIN);
  await expect(page.getByRole('button', { name: 'No, add a new box' })).toBeInViewport({
    ratio: 1,
  });
  await saveScreenshot('pairing-same-box');
});

test('old readings', async ({ page, home, saveScreenshot }) => {
  await home.pc.power.shutDownTo('asleep');
  home.conditions.setState({ clockOffsetMs: 10 * 60 * 60 * 1000 });
  await expect(page.getByText('Connecting')).toBeVisible();
  await saveScreenshot('dashboard-old-readings');

  await pressButton(page, 'Fleet');
  await saveScreenshot('fleet-old-readings');
});

test('the failed play sheet', async ({ page, home, saveScreenshot }) => {
  await openTab(page, 'Games');
  home.pc.systemd.setUnitState(DISPLAY_MANAGER_UNIT, 'failed');
  await pressButton(page, 'Tidewalker');
  await expect(page.getByRole('button', { name: 'Fix it' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('play-display-fault');

  await pressButton(page, 'Fix it');
  await expect(page.getByRole('button', { name: 'Restart display session' })).toBeVisible();
});
