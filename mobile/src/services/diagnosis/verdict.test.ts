import { getVerdict, isBoxRecovering } from './verdict';

function createResults(causes) {
  return Object.fromEntries(
    ['box', 'tvPower', 'tvInput', 'connector', 'session', 'steam', 'disk'].map((checkId) => [
      checkId,
      causes[checkId] ? { status: 'failed', cause: causes[checkId] } : { status: 'passed' },
    ]),
  );
}

function createOnlineBox(uptimeS) {
  return { status: 'online', uptimeS, display: { session: 'unknown' } };
}

test.each([
  ['tv_unreachable', { box: 'box_unreachable', tvPower: 'tv_unreachable' }],
  ['tv_off', { tvPower: 'tv_off', connector: 'cable_unplugged' }],
  ['game_mode_failed', { tvPower: 'tv_unreachable', session: 'game_mode_failed' }],
  ['no_session', { connector: 'no_signal', session: 'no_session' }],
  ['disk_full', { session: 'game_mode_crash_loop', disk: 'disk_full' }],
  ['disk_full', { steam: 'steam_crash_loop', disk: 'disk_full' }],
  ['steam_crash_loop', { session: 'no_session', steam: 'steam_crash_loop' }],
  ['cable_unplugged', { connector: 'cable_unplugged', disk: 'disk_full' }],
])('selects %s among %j', (expectedCause, causes) => {
  expect(getVerdict(createResults(causes), false)).toMatchObject({ cause: expectedCause });
});

test('selects no cause while a check is running', () => {
  const results = { ...createResults({ disk: 'disk_full' }), tvPower: { status: 'running' } };

  expect(getVerdict(results, false)).toEqual({ status: 'running' });
});

test.each([
  ['recovering', { session: 'no_session' }],
  ['failed', { tvPower: 'tv_off' }],
  ['passed', {}],
])('while the box recovers, the verdict is %s for %j', (expectedStatus, causes) => {
  expect(getVerdict(createResults(causes), true).status).toBe(expectedStatus);
});

test.each([
  [20, true],
  [45, false],
])('without a session at uptimeS=%i, isBoxRecovering is %s', (uptimeS, expected) => {
  expect(isBoxRecovering(createOnlineBox(uptimeS), [], 0)).toBe(expected);
});

test.each([
  ['switch-to-desktop', 'pending', 1000, true, createOnlineBox(9000)],
  ['suspend', 'pending', 1000, false, createOnlineBox(9000)],
  ['restart-display-session', 'success', 19_000, true, createOnlineBox(9000)],
  ['restart-display-session', 'success', 20_000, false, createOnlineBox(9000)],
  ['restart-display-session', 'error', 1000, false, createOnlineBox(9000)],
  ['reboot', 'success', 80_000, true, { status: 'unreachable' }],
  ['reboot', 'success', 90_000, false, { status: 'unreachable' }],
  ['reboot', 'success', 70_000, false, createOnlineBox(50)],
  ['reboot', 'success', 70_000, false, createOnlineBox(72)],
])('after %s (%s, %i ms ago), isBoxRecovering is %s', (id, status, elapsedMs, expected, box) => {
  expect(isBoxRecovering(box, [{ id, status, sentAtMs: 0 }], elapsedMs)).toBe(expected);
});
