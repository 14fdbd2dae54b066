import { getRemainingShutdownMs, getWakeSupport } from './wakeRules';

const MAC_ADDRESSES = ['02:00:00:00:00:01'];

test.each([
  ['enabled', { state: 'enabled', isWired: true }, MAC_ADDRESSES],
  ['disabled_wired', { state: 'disabled', isWired: true }, MAC_ADDRESSES],
  ['disabled_wireless', { state: 'disabled', isWired: false }, MAC_ADDRESSES],
  ['unsupported', { state: 'unsupported', isWired: false }, MAC_ADDRESSES],
  ['unknown', { state: 'enabled', isWired: true }, []],
  ['unknown', undefined, MAC_ADDRESSES],
])('wake support is %s for status=%j macAddresses=%j', (expected, status, macAddresses) => {
  expect(getWakeSupport(status, macAddresses)).toBe(expected);
});

test.each([
  ['a sleep that was just accepted', 13_000, { id: 'suspend', status: 'success' }, 0, 102_000],
  ['a power-off in flight', 28_000, { id: 'power-off', status: 'pending' }, 0, 102_000],
  ['a refused sleep', 0, { id: 'suspend', status: 'error' }, 0, 102_000],
  ['a sleep that a poll has seen', 0, { id: 'suspend', status: 'success' }, 101_000, 102_000],
  ['a sleep that never happened', 0, { id: 'suspend', status: 'success' }, 0, 115_000],
  ['a clock that was set back', 0, { id: 'suspend', status: 'success' }, 0, 1000],
  ['another action', 0, { id: 'open-big-picture', status: 'success' }, 0, 102_000],
])('after %s, the remaining shutdown is %i ms', (_, expectedMs, action, failureAtMs, timeMs) => {
  const recentActions = [{ ...action, sentAtMs: 100_000 }];

  expect(getRemainingShutdownMs(recentActions, failureAtMs, timeMs)).toBe(expectedMs);
});
