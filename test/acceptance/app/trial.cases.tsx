import { sourceBuildBilling } from '@armrest/mobile/src/platform/native/sourceBuildBilling';
import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { renderController } from '../../support/app/renderController';
import { DAY_MS, renderEndedTrial } from '../../support/app/renderEndedTrial';
import { touchControl } from '../../support/app/touches';
import { findEnabledButton, pressButton, pressButtons } from '../../support/app/userActions';

function installSourceBuild(_home, { platform }) {
  platform.billing = sourceBuildBilling;
}

test('Settings and Diagnostics open from the Paywall', async () => {
  const { user } = await renderEndedTrial();

  await user.press(screen.getByRole('button', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: 'Diagnostics' }));

  expect(await screen.findByRole('button', { name: 'Deep reset' })).toBeOnTheScreen();
});

test.each([
  [
    'a cancelled purchase',
    { nextPurchaseOutcome: 'cancelled' },
    'Buy the unlock',
    /weren't charged/,
  ],
  [
    'a pending purchase',
    { nextPurchaseOutcome: 'pending' },
    'Buy the unlock',
    /once the purchase is approved/,
  ],
  ['an unavailable store', { isStoreUnavailable: true }, 'Buy the unlock', /store isn't available/],
  ['nothing to restore', {}, 'Restore purchase', /No purchase was found/],
])('reports %s and stays locked', async (_outcome, conditions, buttonName, expectedMessage) => {
  const { user } = await renderEndedTrial(conditions);

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
});

test('a purchase still holds after a restart without the store', async () => {
  const { user, home, restartApp } = await renderEndedTrial();
  await user.press(screen.getByRole('button', { name: 'Buy the unlock' }));
  await screen.findByText('Unlocked. Thank you!');
  home.conditions.setState({ isStoreUnavailable: true });

  restartApp();

  expect(await screen.findByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
});

test('a purchase that cannot be saved unlocks, and does not ask to buy again', async () => {
  await renderEndedTrial({ isKeychainFailing: true });

  await pressButton('Buy the unlock');

  expect(await screen.findByText(/^Unlocked, but not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
});

test('Turn on in Diagnostics opens the Paywall after the trial', async () => {
  const { simulatedBox } = await renderEndedTrial();
  await pressButtons('Settings', 'Diagnostics');
  await simulatedBox.stopAgent();

  await pressButton('Turn on Living room');

  expect(await findEnabledButton('Buy the unlock')).toBeOnTheScreen();
});

test('a purchase that was approved in the background unlocks on foreground', async () => {
  const { phone } = await renderEndedTrial();
  setAppState('background');
  await phone.platform.billing.buyUnlock();

  setAppState('active');

  expect(await screen.findByRole('heading', { name: 'Living room' })).toBeOnTheScreen();
});

test('the end of the trial is detected on foreground', async () => {
  const { home } = await renderPairedApp();
  setAppState('background');
  home.conditions.setState({ clockOffsetMs: 7 * DAY_MS });

  setAppState('active');

  expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
});

test('the end of the trial releases a held button', async () => {
  const { home, input } = await renderController();
  touchControl('A');
  await waitFor(() => expect(input.getButtonEdges()).toHaveLength(1));

  home.conditions.setState({ clockOffsetMs: 7 * DAY_MS });

  await waitFor(() =>
    expect(input.getButtonEdges().at(-1)).toEqual({ button: 'A', isPressed: false }),
  );
});

test('Settings shows the days left', async () => {
  const { user, home } = await renderPairedApp();
  home.conditions.setState({ clockOffsetMs: 2 * DAY_MS });

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(await screen.findByText('5 days left in your trial')).toBeOnTheScreen();
});

test('a build from source is shown as unlocked', async () => {
  const { user } = await renderPairedApp({ prepareHome: installSourceBuild });

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(await screen.findByText(/Built from source/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).not.toBeOnTheScreen();
});

describe('without a box', () => {
  async function renderPaywall() {
    const { home } = await renderApp();
    await screen.findByText(/^Free for 7 days/);
    home.conditions.setState({ clockOffsetMs: 8 * DAY_MS });
  }

  test('the Paywall shows the price and mentions no box', async () => {
    await renderPaywall();

    expect(await screen.findByText('Pay $4.99 once. No subscription.')).toBeOnTheScreen();
    expect(screen.getByText('Unlock Armrest once and keep it.')).toBeOnTheScreen();
  });

  test('Welcome mentions no trial after the purchase', async () => {
    await renderPaywall();

    await pressButton('Buy the unlock');

    await screen.findByText('Set up your box');
    expect(screen.queryByText(/days/)).not.toBeOnTheScreen();
  });
});
