import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderController } from '../../support/app/renderController';
import { touchControl, touchSurface, waitForController } from '../../support/app/touches';
import { openTab, pressButton } from '../../support/app/userActions';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';

function renderWithPreferences(preferences) {
  return renderController({
    async prepareHome(_home, { platform }) {
      const { preferencesStore } = await createCoreRuntime(platform);
      await preferencesStore.getState().updatePreferences(preferences);
    },
  });
}

test('both sticks, a trigger and a button work at once', async () => {
  const { input } = await renderController();

  touchControl('Left stick').moveBy(0, -80);
  touchControl('Right stick').moveBy(80, 0);
  touchControl('LT').moveBy(0, 44);
  touchControl('A');

  await waitFor(() =>
    expect(input.getPadState()).toEqual({
      pressedButtons: ['A'],
      axes: { ...NEUTRAL_PAD_STATE.axes, LY: -1, RX: 1, LT: 0.5 },
    }),
  );
});

test.each([
  { haptics: true, expectedCount: 1 },
  { haptics: false, expectedCount: 0 },
])(
  'a press plays $expectedCount haptics when the setting is $haptics',
  async ({ haptics, expectedCount }) => {
    const { input } = await renderWithPreferences({ haptics });
    impactAsync.mockClear();

    touchControl('B').moveBy(2, 2);
    await waitUntil(() => input.getPadState().pressedButtons.includes('B'));

    expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a game's rumble vibrates the phone until the app goes to the background", async () => {
  const { input } = await renderController();

  input.setRumble(0xffff, 0);
  await waitFor(() => expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy));
  setAppState('background');
  await screen.findByText(/^Not connected/);
  impactAsync.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(impactAsync).not.toHaveBeenCalled();
});

test("a game's rumble does not vibrate the phone when haptics are off", async () => {
  const { input } = await renderWithPreferences({ haptics: false });

  input.setRumble(0xffff, 0);
  // The pong that yields the first latency arrives after the rumble.
  await screen.findByText(/\d+ ms/);

  expect(impactAsync).not.toHaveBeenCalled();
});

test('Trackpad mode and its Back key need no pad', async () => {
  const { input } = await renderWithPreferences({ controllerMode: 'trackpad' });

  await pressButton('Back');

  await waitFor(() => expect(input.getSpecialKeys()).toEqual(['Esc']));
  expect(input.getPadState()).toBeNull();
});

test('Swipe mode plugs in a pad', async () => {
  const { input } = await renderWithPreferences({ controllerMode: 'trackpad' });

  await openTab('Swipe');

  await waitFor(() => expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE));
});

test('in Swipe mode a swipe taps the D-pad and the Back key taps B', async () => {
  const { input } = await renderController();
  await openTab('Swipe');
  await screen.findByText('Swipe to move');

  touchSurface('swipe').moveBy(60, 0);
  await pressButton('Back');

  await waitFor(() =>
    expect(input.getButtonEdges().map(({ button }) => button)).toEqual([
      'RIGHT',
      'RIGHT',
      'B',
      'B',
    ]),
  );
});

test('in Trackpad mode a held mouse button drags until its finger lifts', async () => {
  const { input } = await renderController();
  await openTab('Trackpad');
  await screen.findByText('Left click');

  const buttonTouch = touchSurface('leftMouseButton');
  touchSurface('trackpad').moveBy(20, -40);
  await waitFor(() =>
    expect(input.getMouseState()).toMatchObject({ pressedButtons: ['left'], x: 30, y: -60 }),
  );
  buttonTouch.liftFinger();

  await waitFor(() => expect(input.getMouseState().pressedButtons).toEqual([]));
});

test('the mode persists across a restart', async () => {
  const { restartApp } = await renderController();
  await openTab('Swipe');
  await screen.findByText('Swipe to move');

  restartApp();
  await openTab('Controller');

  expect(await screen.findByRole('tab', { name: 'Swipe' })).toBeSelected();
});

test('without uinput access the app names the fix, and Retry connects after it', async () => {
  const { simulatedBox, user } = await renderPairedApp({
    initialTab: 'Controller',
    prepareHome: (home) => (home.pc.input.hasUinputAccess = false),
  });
  await screen.findByRole('button', { name: 'Copy armrest-agent setup' });

  simulatedBox.input.hasUinputAccess = true;
  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await waitForController();

  expect(simulatedBox.input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
});

test('a lost connection shows a notice until the agent is back', async () => {
  const { simulatedBox } = await renderController();

  await simulatedBox.stopAgent();
  await screen.findByText('The connection went quiet');
  await simulatedBox.startAgent();
  await waitForController();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a box that is back online shows no notice while the channel reconnects', async () => {
  const { simulatedBox } = await renderController();
  await simulatedBox.stopAgent();
  await screen.findByText('Living room is unreachable');

  await simulatedBox.startAgent();
  await waitFor(() =>
    expect(screen.queryByText('Living room is unreachable')).not.toBeOnTheScreen(),
  );

  expect(screen.queryByRole('alert')).toBeNull();
});

test("a notice replaces the trackpad's hint", async () => {
  const { simulatedBox } = await renderWithPreferences({ controllerMode: 'trackpad' });

  await simulatedBox.stopAgent();
  await screen.findByText('The connection went quiet');

  expect(screen.queryByText(/^Tap to click/)).toBeNull();
});

test.each(['The connection went quiet', 'Living room is unreachable'])(
  'Retry on "%s" performs the deep reset',
  async (noticeTitle) => {
    const { simulatedBox } = await renderController();
    const performDeepReset = jest.spyOn(InputChannel.prototype, 'performDeepReset');
    registerCleanup(() => performDeepReset.mockRestore());
    await simulatedBox.stopAgent();
    await screen.findByText(noticeTitle);

    await pressButton('Retry');

    await waitFor(() => expect(performDeepReset).toHaveBeenCalledTimes(1));
  },
);

test('a revoked phone is offered pairing', async () => {
  const { simulatedBox } = await renderController();

  simulatedBox.revokeAllDevices();

  expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});
