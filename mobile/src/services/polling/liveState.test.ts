import { AgentError } from '../agent/agentError';
import {
  applyAction,
  applyPollFailure,
  applyPollSuccess,
  createLiveState,
  discardPollResult,
  getEffectiveStatus,
  getLastTelemetry,
} from './liveState';
import { getRemainingShutdownMs } from './shutdown';

const INITIAL_STATE = createLiveState({ isRevoked: false, lastSeenAt: null });
const REVOKED_STATE = createLiveState({ isRevoked: true, lastSeenAt: null });

function recordSuccess(state, receivedAtMs = 0) {
  return applyPollSuccess(state, { telemetry: {}, latencyMs: 4, receivedAtMs });
}

function recordFailures(state, failureCount, errorCode = 'unreachable') {
  return Array.from({ length: failureCount }).reduce(
    (next) => applyPollFailure(next, new AgentError(errorCode, 'Poll failed'), 9000),
    state,
  );
}

test.each([
  [2, 'online'],
  [3, 'unreachable'],
])('after %i consecutive failures a box is %s', (failureCount, expectedStatus) => {
  expect(recordFailures(recordSuccess(INITIAL_STATE), failureCount).status).toBe(expectedStatus);
});

test.each([
  [3, 'no_response', 'unreachable'],
  [2, 'internal_error', 'online'],
  [3, 'internal_error', 'agent_error'],
  [3, 'invalid_response', 'agent_error'],
  [1, 'fingerprint_mismatch', 'key_changed'],
])('after %i polls that fail with %s a box is %s', (failureCount, errorCode, expectedStatus) => {
  const state = recordFailures(recordSuccess(INITIAL_STATE), failureCount, errorCode);

  expect(state.status).toBe(expectedStatus);
});

test('an unreachable box has a last reading, but no current one', () => {
  const state = recordFailures(recordSuccess(INITIAL_STATE), 3);

  expect([state.telemetry, getLastTelemetry(state)]).toEqual([null, {}]);
});

test('a box that was unreachable before a pause is so again after one failed poll', () => {
  const state = discardPollResult(recordFailures(INITIAL_STATE, 3));

  expect([state.status, recordFailures(state, 1).status]).toEqual(['connecting', 'unreachable']);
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

  test.each([
    ['the request', 'unreachable', 100_000],
    ["the agent's notice", 'asleep', 100_200],
  ])('a sleep without a response, known from %s, gives %s', (_source, expected, startedAtMs) => {
    const shutdown = { actionId: 'suspend', startedAtMs, isComplete: false };
    const error = new AgentError('no_response', 'Request timed out');

    const state = applyAction(
      { ...INITIAL_STATE, shutdown },
      { id: 'suspend', status: 'error', error, sentAtMs: 100_000 },
    );

    expect(getEffectiveStatus(recordFailures(state, 3), true)).toBe(expected);
  });

  test.each([
    ['suspend', 'unreachable', 600, 'asleep'],
    ['suspend', 'internal_error', 600, 'agent_error'],
    ['reboot', 'unreachable', 4, 'restarting'],
    ['reboot', 'unreachable', 6, 'unreachable'],
  ])('after %s, %s polls %i minutes later give %s', (id, errorCode, minutes, expectedStatus) => {
    const error = new AgentError(errorCode, 'Poll failed');
    const state = applyPollFailure(
      recordFailures(recordAction(id), 2),
      error,
      100_000 + minutes * 60_000,
    );

    expect(getEffectiveStatus(state, true)).toBe(expectedStatus);
  });
});
