import {
  applyAction,
  applyPollFailure,
  applyPollSuccess,
  createLiveState,
  getEffectiveStatus,
} from './liveState';
import { getRemainingShutdownMs } from './shutdown';

const INITIAL_STATE = createLiveState({ isRevoked: false, lastSeenAt: null });
const REVOKED_STATE = createLiveState({ isRevoked: true, lastSeenAt: null });

function recordSuccess(state, receivedAtMs = 0) {
  return applyPollSuccess(state, { telemetry: {}, latencyMs: 4, receivedAtMs });
}

function recordFailures(state, failureCount) {
  return Array.from({ length: failureCount }).reduce(
    (next) => applyPollFailure(next, new Error(), 9000),
    state,
  );
}

test.each([
  [2, 'online'],
  [3, 'unreachable'],
])('after %i consecutive failures a box is %s', (failureCount, expectedStatus) => {
  expect(recordFailures(recordSuccess(INITIAL_STATE), failureCount).status).toBe(expectedStatus);
});

test('a success restarts the failure count', () => {
  const recoveredState = recordSuccess(recordFailures(INITIAL_STATE, 2));

  expect(recordFailures(recoveredState, 2).status).toBe('online');
});

test('lastSeenAt stays at the last success', () => {
  expect(recordFailures(recordSuccess(INITIAL_STATE, 1000), 3).lastSeenAt).toBe(
    '1970-01-01T00:00:01.000Z',
  );
});

test('failures do not turn a revoked box into an unreachable one', () => {
  expect(recordFailures(REVOKED_STATE, 3).status).toBe('revoked');
});

test('the history holds the last two minutes', () => {
  const state = [0, 1000, 120_000].reduce(recordSuccess, INITIAL_STATE);

  expect(state.history.map(({ receivedAtMs }) => receivedAtMs)).toEqual([1000, 120_000]);
});

test.each([
  ['an online box', 'unreachable', recordSuccess(INITIAL_STATE)],
  ['a revoked box', 'revoked', REVOKED_STATE],
])('without a local network %s is %s', (_description, expectedStatus, state) => {
  expect(getEffectiveStatus(state, false)).toBe(expectedStatus);
});

describe('shutdown', () => {
  function recordAction(id, status = 'success') {
    return applyAction(recordSuccess(INITIAL_STATE), { id, status, sentAtMs: 100_000 });
  }

  test.each([
    ['an accepted sleep', 13_000, recordAction('suspend'), 102_000],
    ['a power-off in flight', 28_000, recordAction('power-off', 'pending'), 102_000],
    ['a successful poll', 13_000, recordSuccess(recordAction('suspend'), 101_000), 102_000],
    ['a failed poll', 0, recordFailures(recordAction('suspend'), 1), 102_000],
    ['a rejected sleep', 0, recordAction('suspend', 'error'), 102_000],
    ['a clock that was set back', 0, recordAction('suspend'), 1000],
    ['another action', 0, recordAction('open-big-picture'), 102_000],
  ])('after %s, %i ms remain', (_description, expectedMs, { shutdown }, timeMs) => {
    expect(getRemainingShutdownMs(shutdown, timeMs)).toBe(expectedMs);
  });

  test.each([
    ['the box is back', recordFailures(recordAction('reboot'), 1), 110_000],
    ['the box never goes down', recordAction('suspend'), 115_000],
  ])('ends when %s', (_description, state, receivedAtMs) => {
    expect(recordSuccess(state, receivedAtMs).shutdown).toBeNull();
  });
});
