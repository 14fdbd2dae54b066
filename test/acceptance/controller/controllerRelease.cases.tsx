import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderController } from '../../support/app/renderController';
import { touchControl, waitForController } from '../../support/app/touches';
import { openTab, pressButton } from '../../support/app/userActions';
import { seedPairedBox } from '../../support/phone/seedPhone';
import { waitUntil } from '../../support/waitUntil';

async function renderWithHeldInputs(options = {}) {
  const app = await renderController(options);
  const stickTouch = touchControl('Left stick');
  stickTouch.moveBy(80, 0);
  const buttonTouch = touchControl('A');
  await waitUntil(() => app.input.getPadState().pressedButtons.includes('A'));
  return { ...app, stickTouch, buttonTouch };
}

test.each([
  {
    trigger: 'the system cancels the touches',
    applyChange({ stickTouch, buttonTouch }) {
      stickTouch.cancelTouch();
      buttonTouch.cancelTouch();
    },
  },
  { trigger: 'the mode changes', applyChange: () => openTab('Trackpad') },
  { trigger: 'the user leaves the tab', applyChange: () => openTab('Dashboard') },
  { trigger: 'the large pad opens', applyChange: () => pressButton('Large pad') },
  { trigger: 'Diagnostics opens', applyChange: () => pressButton('Diagnostics') },
])('held input is released when $trigger', async ({ applyChange }) => {
  const app = await renderWithHeldInputs();

  await applyChange(app);

  await waitFor(() => expect(app.input.getPadState()).toEqual(NEUTRAL_PAD_STATE));
});

test.each([
  {
    interruption: 'backgrounding',
    setInterrupted: (_home, isInterrupted) => setAppState(isInterrupted ? 'background' : 'active'),
  },
  {
    interruption: 'losing Wi-Fi',
    setInterrupted: (home, isOffline) => home.conditions.setState({ isOffline }),
  },
])('$interruption releases held input, and nothing is replayed', async ({ setInterrupted }) => {
  const { home, input, stickTouch } = await renderWithHeldInputs();

  setInterrupted(home, true);
  await screen.findByText(/^Not connected/);
  await waitFor(() => expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE));
  touchControl('X');
  setInterrupted(home, false);
  await waitForController();
  stickTouch.moveBy(0, 40);
  touchControl('B');

  await waitFor(() =>
    expect(input.getPadState()).toEqual({ ...NEUTRAL_PAD_STATE, pressedButtons: ['B'] }),
  );
});

test('held input continues when the surface is resized', async () => {
  const { input, stickTouch } = await renderWithHeldInputs();
  const { width, height } = screen.getByTestId('gamepad').props.style;
  const layout = { width, height: height - 1 };

  fireEvent(screen.getByTestId('gamepad'), 'layout', { nativeEvent: { layout } });
  stickTouch.moveBy(-160, 0);

  expect(screen.getByTestId('gamepad')).toHaveStyle(layout);
  await waitFor(() =>
    expect(input.getPadState()).toMatchObject({ pressedButtons: ['A'], axes: { LX: -1 } }),
  );
});

test('switching box releases held input and sends new input to the other box', async () => {
  const { home, input, user } = await renderWithHeldInputs({
    async prepareHome(home, phone) {
      await home.startBox(home.handheld);
      await seedPairedBox(phone, home.handheld, 'Steam Deck');
      await seedPairedBox(phone, home.pc, 'Living room');
    },
  });

  await user.press(screen.getByHintText('Opens Fleet to switch boxes'));
  await user.press(await screen.findByText('Steam Deck'));
  await openTab('Controller');
  await waitForController();
  touchControl('Y');

  await waitFor(() => expect(home.handheld.input.getPadState().pressedButtons).toEqual(['Y']));
  expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
});
