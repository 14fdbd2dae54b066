import { readFileSync } from 'node:fs';
import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import type { SimulatedHome } from '@armrest/dev/simulatedHome';
import { expect, type Page } from '@playwright/test';
import { seedPairedBox } from '../support/phone/seedPhone';
import { LONGEST_BOX_NAME, test } from './screenshotFixture';

const SAMPLE_COUNT = 24;
const SAMPLE_INTERVAL_S = 3;

/** Returns the new one-minute load, as the Dashboard shows it. */
function advanceToNextSample({ pc }: SimulatedHome): string {
  for (let second = 0; second < SAMPLE_INTERVAL_S; second++) pc.hardware.advanceReadings();
  return readFileSync(pc.machine.resolvePath('/proc/loadavg'), 'utf8').split(' ')[0];
}

/** Each return to the network polls at once, which fills the history without a long wait. */
async function fillSparklines(page: Page, home: SimulatedHome) {
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
    home.conditions.setState({ isOffline: true });
    await expect(page.getByText('Last readings')).toBeVisible();
    const load = advanceToNextSample(home);
    home.conditions.setState({ isOffline: false });
    await expect(page.getByText(load, { exact: true })).toBeVisible();
  }
  // The last poll is a regular one, whose latency includes no TLS handshake.
  await expect(page.getByText(advanceToNextSample(home), { exact: true })).toBeVisible();
}

test('Dashboard', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - 42 * 60_000);
  await openPairedApp();
  await expect(page.getByTestId('cover-Ember Ridge')).toBeVisible();
  await expect(page.getByText('Running')).toHaveCount(3);
  await fillSparklines(page, home);
  await saveScreenshot('dashboard');

  await page.getByText('Disks').evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByText('Home', { exact: true })).toBeInViewport();
  await saveScreenshot('dashboard-scrolled');
});

test('Dashboard of an unavailable box', async ({ page, home, openPairedApp, saveScreenshot }) => {
  await openPairedApp();
  await home.pc.stopAgent();
  home.conditions.setState({ clockOffsetMs: 4 * 60_000 });
  await expect(page.getByText('Last seen 4 min ago')).toBeVisible();
  await saveScreenshot('dashboard-unreachable');

  home.conditions.setState({ isOffline: true });
  await expect(page.getByText('Connect to your home network')).toBeVisible();
  await saveScreenshot('dashboard-offline');

  await home.pc.startAgent();
  home.pc.revokeAllDevices();
  home.conditions.setState({ isOffline: false });
  await expect(page.getByText('This phone is no longer paired')).toBeVisible();
  await saveScreenshot('dashboard-revoked');
});

test('Dashboard while loading', async ({ page, home, phone, openApp, saveScreenshot }) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  await home.pc.stopAgent();
  await openApp();
  await expect(page.getByText('Connecting')).toBeVisible();
  await saveScreenshot('dashboard-loading');
});

test('Dashboard of a handheld with a long name', async ({
  page,
  home,
  phone,
  openApp,
  saveScreenshot,
}) => {
  await seedPairedBox(phone, home.handheld, LONGEST_BOX_NAME);
  await openApp();
  await expect(page.getByText('Battery')).toBeVisible();
  await saveScreenshot('dashboard-handheld');
});

test('Dashboard with no sensors and eight disks', async ({
  page,
  home,
  openPairedApp,
  saveScreenshot,
}) => {
  home.pc.hardware.setSensorsMissing(true);
  for (const name of [
    'nvme',
    'archive',
    'emulation',
    'Seagate Expansion Portable 5TB',
    'vr',
    'mods',
  ]) {
    home.pc.hardware.addDisk(`/var/mnt/${name}`);
    home.pc.steam.addLibrary(`/var/mnt/${name}`);
    home.pc.machine.writeFile(`/var/mnt/${name}/steamapps/.keep`, '');
  }
  await openPairedApp();
  await expect(page.getByText('archive')).toBeVisible();
  await saveScreenshot('dashboard-no-sensors');

  await page.getByText('Disks').evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot('dashboard-eight-disks');
});

test('an unreadable GPU and a hung disk', async ({ page, home, openPairedApp, saveScreenshot }) => {
  home.pc.hardware.setGpuDriver('outdated-nvidia');
  home.pc.hardware.setMountHung(true);
  await openPairedApp();
  await page.getByText('Not answering').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await saveScreenshot('dashboard-unknown-readings');
});
