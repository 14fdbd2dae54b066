import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useCanConnect } from './usePhoneMonitor';
import { useRepeatingPress } from './useRepeatingPress';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('./usePhoneMonitor', () => ({ useCanConnect: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderHeldKey() {
  useIsFocused.mockReturnValue(true);
  useCanConnect.mockReturnValue(true);
  const onStep = jest.fn();
  const hook = renderHook((isDisabled = false) => useRepeatingPress(onStep, isDisabled));
  hook.result.current.onLongPress();
  return { ...hook, onStep };
}

test('repeats while the key is held, also across a render', () => {
  const { onStep, rerender } = renderHeldKey();

  rerender();
  jest.advanceTimersToNextTimer(3);

  expect(onStep).toHaveBeenCalledTimes(4);
});

test.each([
  ['released', ({ result }) => result.current.onPressOut()],
  ['disabled', ({ rerender }) => rerender(true)],
  ['unmounted', ({ unmount }) => unmount()],
])('stops when the key is %s', (_, endHold) => {
  const heldKey = renderHeldKey();

  endHold(heldKey);
  jest.advanceTimersByTime(1000);

  expect(heldKey.onStep).toHaveBeenCalledTimes(1);
});

test.each([
  ['the screen loses focus', useIsFocused],
  ['the app moves to the background', useCanConnect],
])('stops without a release when %s', (_, conditionHook) => {
  const { onStep, rerender } = renderHeldKey();

  conditionHook.mockReturnValue(false);
  rerender();
  jest.advanceTimersByTime(1000);

  expect(onStep).toHaveBeenCalledTimes(1);
});
