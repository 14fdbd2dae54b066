import { GAME_MODE_UNIT } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { test } from './screenshotFixture';

test.beforeEach(async ({ page, home, phone, openApp }, { tags }) => {
  await seedPairedBox(phone, home.pc, 'Living room');
  if (!tags.includes('@withoutTv')) await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await openApp();
  await expect(page.getByText(/^Online/)).toBeVisible();
});

test('the black-screen check', async ({ page, home, saveScreenshot }) => {
  home.webOsTv.setState({ inputId: 'HDMI_1' });
  await pressButton(page, 'Why is my TV black?');
  await expect(page.getByText('The TV is on another input')).toBeVisible();
  await saveScreenshot('black-screen-input');

  await pressButton(page, 'Switch to HDMI 2');
  await expect(page.getByText('Everything looks fine')).toBeVisible();
  await saveScreenshot('black-screen-passed');
});

test('black-screen faults of the box', async ({ page, home, saveScreenshot }) => {
  home.pc.systemd.setUnitState(GAME_MODE_UNIT, 'crash-looping');
  await pressButton(page, 'Why is my TV black?');
  await expect(page.getByRole('alert').getByText('Game Mode keeps crashing')).toBeVisible();
  await saveScreenshot('black-screen-crash-loop');

  await home.pc.power.shutDownTo('off');
  await expect(page.getByRole('button', { name: 'Turn on Living room' })).toBeVisible();
  await saveScreenshot('black-screen-box-off');

  home.pc.power.pressPowerButton();
  home.pc.systemd.setSession('unknown');
  await expect(page.getByText('Waiting for the picture…')).toBeVisible();
  await saveScreenshot('black-screen-starting');

  home.conditions.setState({ isOffline: true });
  await expect(page.getByText('Not checked: no home network')).toHaveCount(7);
  await saveScreenshot('black-screen-offline');
});

test('the Sleep sheet', async ({ page, home, saveScreenshot }) => {
  await openTab(page, 'Actions');
  await pressButton(page, 'Sleep');
  await expect(page.getByRole('switch')).toBeVisible();
  await saveScreenshot('sleep');

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  home.pc.hardware.setWakeOnLanEnabled(false);
  await pressButton(page, 'Sleep');
  await expect(page.getByText("You'll need its power button")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Put to sleep' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('sleep-without-wake');
});

test('a box that does not wake', { tag: '@withoutTv' }, async ({ page, home, saveScreenshot }) => {
  test.slow();
  home.pc.hardware.setWakeOnLanEnabled(false);
  await home.pc.power.shutDownTo('asleep');
  await page.reload();
  await expect(page.getByText(/^No answer yet/)).toBeVisible();
  await saveScreenshot('no-answer-yet');

  await pressButton(page, 'Turn on Living room');
  await expect(page.getByText(/^No answer after a minute/)).toBeVisible({ timeout: 90_000 });
  await saveScreenshot('wake-timeout');
});

test(
  'a phone that cannot broadcast',
  { tag: '@withoutTv' },
  async ({ page, home, saveScreenshot }) => {
    home.conditions.setState({ isBroadcastRefused: true });
    await openTab(page, 'Actions');
    await pressButton(page, 'Sleep');
    await expect(page.getByText(/Waking can fail after a few minutes/)).toBeVisible();
    await saveScreenshot('sleep-without-broadcast');

    await pressButton(page, 'Put to sleep');
    await pressButton(page, 'Turn on');
    await expect(page.getByText(/keep another paired box awake/).last()).toBeVisible({
      timeout: 45_000,
    });
    await saveScreenshot('wake-without-broadcast');
  },
);

test('one-tap play', async ({ page, home, saveScreenshot }) => {
  await openTab(page, 'Games');
  await expect(page.getByTestId('cover-Tidewalker').last()).toBeVisible();
  home.pc.hardware.setWakeOnLanEnabled(false);
  await home.pc.power.shutDownTo('asleep');
  await pressButton(page, 'Tidewalker');
  await expect(page.getByText('Waking Living room…')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('play-steps');

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  home.webOsTv.clearPairings();
  await pressButton(page, 'Tidewalker');
  await expect(page.getByText(/^The TV has forgotten this phone/)).toBeVisible();
  await saveScreenshot('play-step-failed');
});

test('a lost launch response', { tag: '@withoutTv' }, async ({ page, home, saveScreenshot }) => {
  home.pc.steam.stopSteam();
  home.pc.machine.installProgram('steam', () => {
    void home.pc.stopAgent();
    return {};
  });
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
