import { AgentError } from '../agent/agentError';
import { chooseFallbackFix, chooseFix } from './fixes';

const RESTART = 'restart-display-session';
const CURRENT_TIME_MS = 1_000_000;
const RETRY_AFTER_S = 60;
const ACTION_IDS = ['reboot', 'switch-to-desktop', RESTART];

function createOptions({
  supportedIds = ACTION_IDS,
  recentActions = [],
  session = 'unknown',
} = {}) {
  const actions = ACTION_IDS.map((id) => ({ id, isSupported: supportedIds.includes(id) }));
  return { actions, recentActions, session, currentTimeMs: CURRENT_TIME_MS };
}

test.each([
  [RESTART, []],
  ['switch-to-desktop', [RESTART]],
  ['reboot', [RESTART, 'switch-to-desktop']],
  ['reboot', ACTION_IDS],
])('offers %s for a crash loop that persists after %j', (expectedId, triedIds) => {
  const recentActions = triedIds.map((id) => ({
    id,
    status: 'success',
    sentAtMs: CURRENT_TIME_MS - 30_000,
  }));

  const fix = chooseFix('game_mode_crash_loop', createOptions({ recentActions }));

  expect(fix.action.id).toBe(expectedId);
});

test.each([
  ['reboot', 30, 'command_failed'],
  ['reboot', 30, 'cancelled'],
  ['reboot', 30, 'rate_limited'],
  [RESTART, 60, 'rate_limited'],
  [RESTART, 30, 'unreachable'],
])('offers %s %i s after a restart failed with %s', (expectedId, ageS, errorCode) => {
  const error = new AgentError(errorCode, 'Restart failed', RETRY_AFTER_S);
  const restart = { id: RESTART, status: 'error', error, sentAtMs: CURRENT_TIME_MS - ageS * 1000 };

  const fix = chooseFix('no_signal', createOptions({ recentActions: [restart] }));

  expect(fix.action.id).toBe(expectedId);
});

test.each([
  [RESTART, false],
  ['reboot', true],
])('offers %s 100 s after a restart with isIneffective=%s', (expectedId, isIneffective) => {
  const restart = { id: RESTART, status: 'success', sentAtMs: CURRENT_TIME_MS - 100_000 };
  const options = createOptions({ recentActions: [{ ...restart, isIneffective }] });

  expect(chooseFix('no_signal', options).action.id).toBe(expectedId);
});

test('skips an action that the box does not support', () => {
  const options = createOptions({ supportedIds: ['reboot'] });

  expect(chooseFix('no_signal', options).action.id).toBe('reboot');
});

test('offers no action for a full disk on the desktop', () => {
  expect(chooseFix('disk_full', createOptions({ session: 'desktop' }))).toBeNull();
});

test.each([
  ['select_input', { status: 'unknown', reason: 'not_reported' }],
  ['run_action', { status: 'passed' }],
])('without a failure, offers %s when the input check gave %j', (expectedKind, tvInput) => {
  const fix = chooseFallbackFix({ box: { status: 'passed' }, tvInput }, createOptions(), false);

  expect(fix.kind).toBe(expectedKind);
});

test.each([
  ['roll-back-os', 'game_mode_crash_loop', true, null],
  ['roll-back-os', 'no_session', true, null],
  ['reboot', 'game_mode_crash_loop', true, 'update_staged'],
  [RESTART, 'game_mode_crash_loop', false, null],
  [RESTART, 'no_signal', true, null],
])(
  'offers %s for %s with hasUnverifiedUpdate=%s and unsupportedReason=%s',
  (expectedId, cause, hasUnverifiedUpdate, unsupportedReason) => {
    const options = { ...createOptions(), hasUnverifiedUpdate };
    options.actions.push({
      id: 'roll-back-os',
      isSupported: !unsupportedReason,
      unsupportedReason,
    });

    expect(chooseFix(cause, options).action.id).toBe(expectedId);
  },
);
