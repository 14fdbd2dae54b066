import '@armrest/mobile/src/locales/i18n';
import { GamepadSurface } from '@armrest/mobile/src/screens/controller/gamepad/GamepadSurface';
import { connectTestChannel } from '@armrest/mobile/src/services/input/testing/createTestChannel';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { setUpTests } from 'react-native-reanimated';
import { touchControl } from '../../support/app/touches';

async function renderGamepad() {
  const { channel, socket } = await connectTestChannel();
  const onRender = jest.fn();
  render(
    <Profiler id="gamepad" onRender={onRender}>
      <GamepadSurface channel={channel} size={{ width: 360, height: 540 }} />
    </Profiler>,
  );
  await advanceFrames();
  onRender.mockClear();
  return { channel, socket, onRender };
}

function advanceFrames() {
  return act(() => jest.advanceTimersByTimeAsync(50));
}

// Adds the `toHaveAnimatedStyle` matcher.
setUpTests();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('moving a stick sends its axes and moves its knob with no React render', async () => {
  const { channel, socket, onRender } = await renderGamepad();
  const initialStatus = channel.statusStore.getState();

  const stickTouch = touchControl('Left stick');
  stickTouch.moveBy(-80, 0);
  await advanceFrames();
  stickTouch.moveBy(160, 0);
  await advanceFrames();

  expect(socket.messages).toEqual([
    { t: 'axis', a: 'LX', v: -1 },
    { t: 'axis', a: 'LX', v: 1 },
  ]);
  expect(screen.getByTestId('leftStickKnob')).toHaveAnimatedStyle({
    transform: [{ translateX: 37 }, { translateY: 0 }],
  });
  expect(onRender).not.toHaveBeenCalled();
  // The rest of the screen renders from this store.
  expect(channel.statusStore.getState()).toBe(initialStatus);
});

test('a touch that is still queued at unmount presses nothing', async () => {
  const { socket } = await renderGamepad();

  touchControl('A');
  screen.unmount();
  await advanceFrames();

  expect(socket.messages).toEqual([]);
});

test('a VoiceOver double tap pulls a trigger and releases it', async () => {
  const { socket } = await renderGamepad();

  fireEvent(screen.getByRole('button', { name: 'RT' }), 'accessibilityTap');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(socket.messages).toEqual([
    { t: 'axis', a: 'RT', v: 1 },
    { t: 'axis', a: 'RT', v: 0 },
  ]);
});

test.each([
  ['Start', 'activate', 'START'],
  ['Left stick', 'activate', 'L3'],
  ['D-pad', 'LEFT', 'LEFT'],
])('on %s the screen reader action %s taps %s', async (name, actionName, button) => {
  const { socket } = await renderGamepad();

  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(socket.messages).toEqual([
    { t: 'btn', b: button, d: 1 },
    { t: 'btn', b: button, d: 0 },
  ]);
});
