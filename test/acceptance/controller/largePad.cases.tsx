import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';
import { renderController } from '../../support/app/renderController';
import { touchControl } from '../../support/app/touches';
import { openTab, pressButton } from '../../support/app/userActions';

function setScreenSize(width, height) {
  const size = { ...Dimensions.get('screen'), width, height };
  Dimensions.set({ screen: size, window: size });
}

async function renderLargePad() {
  const app = await renderController();
  await pressButton('Large pad');
  await screen.findByRole('button', { name: 'Exit large pad' });
  return app;
}

const INITIAL_DIMENSIONS = { screen: Dimensions.get('screen'), window: Dimensions.get('window') };

beforeEach(() => setScreenSize(393, 852));
afterEach(() => Dimensions.set(INITIAL_DIMENSIONS));

test('Quick menu presses A while Guide is held', async () => {
  const { input } = await renderLargePad();

  touchControl('Quick menu').liftFinger();

  await waitFor(() =>
    expect(input.getButtonEdges().map(({ button }) => button)).toEqual([
      'GUIDE',
      'A',
      'A',
      'GUIDE',
    ]),
  );
});

test('the Retro layout has no sticks, and remains after a restart', async () => {
  const { user, restartApp } = await renderLargePad();

  await user.press(screen.getByRole('switch', { name: 'Retro' }));
  restartApp();
  await openTab('Controller');

  expect(await screen.findByRole('switch', { name: 'Retro' })).toBeChecked();
  expect(await screen.findByLabelText('D-pad')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Left stick')).toBeNull();
});

test.each([
  { device: 'phone', width: 393, height: 852, defaultOrientation: 'portrait_up' },
  { device: 'tablet', width: 834, height: 1112, defaultOrientation: 'default' },
])(
  'on a $device only the large gamepad requests landscape',
  async ({ width, height, defaultOrientation }) => {
    setScreenSize(width, height);
    await renderLargePad();

    await pressButton('Diagnostics');

    const nativeScreens = screen.UNSAFE_root.findAll(({ type }) =>
      ['RNSScreen', 'RNSModalScreen'].includes(type),
    );
    const orientations = nativeScreens.flatMap(({ props }) => props.screenOrientation ?? []);
    expect(orientations).toEqual([defaultOrientation, 'landscape', defaultOrientation]);
  },
);

test('the large pad opens again after a restart, and its exit button leaves it', async () => {
  const { restartApp } = await renderLargePad();

  restartApp();
  await openTab('Controller');
  await pressButton('Exit large pad');

  expect(await screen.findByRole('tab', { name: 'Gamepad' })).toBeOnTheScreen();
});

test('the large pad can be left when the preference cannot be saved', async () => {
  const { home } = await renderLargePad();
  home.conditions.setState({ isDatabaseFailing: true });

  await pressButton('Exit large pad');

  expect(await screen.findByRole('tab', { name: 'Gamepad' })).toBeOnTheScreen();
});

test('the screen stays awake until the user leaves the controller', async () => {
  await renderLargePad();
  const countWakeLocks = () =>
    activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
  expect(countWakeLocks()).toBe(1);

  await pressButton('Exit large pad');
  await openTab('Dashboard');

  expect(countWakeLocks()).toBe(0);
});
