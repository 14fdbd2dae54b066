import {
  applyPollFailure,
  applyPollSuccess,
  createLiveState,
  getEffectiveStatus,
} from './liveState';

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
