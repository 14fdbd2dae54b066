import '../../locales/i18n';
import { checkConnectors, checkDisk, checkSession, checkSteam } from './displayChecks';

const ENABLED = { name: 'HDMI-A-1', isConnected: true, isEnabled: true };
const DISABLED = { ...ENABLED, isEnabled: false };
const UNPLUGGED = { ...DISABLED, isConnected: false };
const UNDETECTABLE = { ...DISABLED, isConnected: null };

const RUNNING = { activeState: 'active', isInstalled: true, isCrashLooping: false };
const NOT_INSTALLED = { ...RUNNING, activeState: 'inactive', isInstalled: false };
const CRASH_LOOPING = { ...RUNNING, isCrashLooping: true };

function summarizeResult({ status, cause, reason }) {
  return cause ?? reason ?? status;
}

test.each([
  ['one picture and a free port', 'passed', [UNPLUGGED, ENABLED]],
  ['only free ports', 'cable_unplugged', [UNPLUGGED, UNPLUGGED]],
  ['a disabled display', 'no_signal', [UNPLUGGED, DISABLED]],
  ['one of two displays disabled', 'mixed_connectors', [ENABLED, DISABLED]],
  ['a port without detection', 'unreadable', [UNPLUGGED, UNDETECTABLE]],
  ['no connector list', 'unreadable', null],
])('with %s the connector check gives %s', (_condition, expected, connectors) => {
  expect(summarizeResult(checkConnectors({ connectors }))).toBe(expected);
});

test.each([
  ['Game Mode is up between two crashes', 'game_mode_crash_loop', RUNNING, CRASH_LOOPING, 'game'],
  ['the desktop has replaced a crash loop', 'passed', RUNNING, CRASH_LOOPING, 'desktop'],
  ['a desktop runs without a display manager', 'passed', NOT_INSTALLED, NOT_INSTALLED, 'desktop'],
  ['a plain PC runs no known desktop', 'unrecognized_session', RUNNING, NOT_INSTALLED, 'unknown'],
  ["the user's systemd does not respond", 'unreadable', RUNNING, null, 'game'],
  ['nothing runs and systemd does not respond', 'unreadable', null, null, 'unknown'],
])(
  'when %s the session check gives %s',
  (_, expected, displayManager, gameModeSession, session) => {
    const result = checkSession({ displayManager, gameModeSession, session });

    expect(summarizeResult(result)).toBe(expected);
  },
);

test.each([
  [0.9, 'disk_full'],
  [1, 'passed'],
  [null, 'unreadable'],
])('with homeFreeGb=%s the disk check gives %s', (homeFreeGb, expected) => {
  expect(summarizeResult(checkDisk({ homeFreeGb }))).toBe(expected);
});

test.each([
  ['game', { state: 'running' }, 'passed'],
  ['game', { state: 'starting' }, 'steam_starting'],
  ['game', { state: 'stopped' }, 'steam_stopped'],
  ['game', { state: 'crash_looping' }, 'steam_crash_loop'],
  ['game', null, 'agent_outdated'],
  ['unknown', { state: 'crash_looping' }, 'steam_crash_loop'],
  ['unknown', { state: 'stopped' }, 'no_game_mode'],
  ['desktop', { state: 'stopped' }, 'passed'],
])('with session=%s and steam=%j the Steam check gives %s', (session, steam, expected) => {
  expect(summarizeResult(checkSteam({ session, steam, gameModeSession: RUNNING }))).toBe(expected);
});
