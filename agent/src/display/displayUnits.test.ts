import type { ProgramRequest } from '../host/linuxHost.types';
import { createTestHost } from '../testing/createTestHost';
import { readDisplayManagerUnit, readGameModeUnit } from './displayUnits';

type Properties = Record<string, string | number>;

const STOPPED = {
  LoadState: 'loaded',
  ActiveState: 'inactive',
  SubState: 'dead',
  Result: 'success',
  NRestarts: 0,
};
const NOT_FOUND = { ...STOPPED, LoadState: 'not-found' };
const RUNNING = { ...STOPPED, ActiveState: 'active', SubState: 'running' };
const RESTARTING = { ...STOPPED, ActiveState: 'activating', SubState: 'auto-restart' };
const FAILED = { ...STOPPED, ActiveState: 'failed', SubState: 'failed', Result: 'exit-code' };

function createSystemdHost(
  units: Record<string, Properties>,
  failureCounts: Record<string, number> = {},
) {
  const formatUnit = (unitName: string) =>
    Object.entries({ Id: unitName, ...(units[unitName] ?? NOT_FOUND) })
      .map(([name, value]) => `${name}=${value}\n`)
      .join('');
  const runProgram = async ({ argv }: ProgramRequest) => ({
    exitCode: 0,
    stderr: '',
    stdout:
      argv[0] === 'journalctl'
        ? "Failed with result 'exit-code'.\n".repeat(failureCounts[argv.at(-1) ?? ''] ?? 0)
        : argv
            .slice(argv.indexOf('--') + 1)
            .map(formatUnit)
            .join('\n'),
  });
  return createTestHost({}, { runProgram });
}

test('names the unit behind the display manager alias', async () => {
  const host = createSystemdHost({ 'display-manager.service': { ...RUNNING, Id: 'sddm.service' } });

  expect(await readDisplayManagerUnit(host)).toEqual({
    unit: 'system/sddm.service',
    activeState: 'active',
    subState: 'running',
    isInstalled: true,
    isCrashLooping: false,
  });
});

test.each([
  ['restarts repeatedly', true, { ...RESTARTING, NRestarts: 3 }],
  ['reached its start limit', true, { ...FAILED, Result: 'start-limit-hit' }],
  ['restarts for the first time', false, RESTARTING],
  ['failed once', false, FAILED],
  ['recovered from earlier restarts', false, { ...RUNNING, NRestarts: 9 }],
])('for a unit that %s, isCrashLooping is %s', async (_, isCrashLooping, properties) => {
  const host = createSystemdHost({ 'gamescope-session.service': properties });

  expect(await readGameModeUnit(host)).toMatchObject({ isCrashLooping });
});

test('detects a session that the display manager keeps restarting', async () => {
  const host = createSystemdHost(
    { 'gamescope-session.service': RUNNING },
    { 'USER_UNIT=gamescope-session.service': 3 },
  );

  expect(await readGameModeUnit(host)).toMatchObject({ isCrashLooping: true });
});

test('selects the Game Mode instance that is in use', async () => {
  const host = createSystemdHost({
    'gamescope-session-plus@steam.service': STOPPED,
    'gamescope-session-plus@ogui-steam.service': FAILED,
  });

  expect(await readGameModeUnit(host)).toMatchObject({
    unit: 'user/gamescope-session-plus@ogui-steam.service',
  });
});

test('prefers a running instance to one that failed earlier', async () => {
  const host = createSystemdHost({
    'gamescope-session-plus@steam.service': FAILED,
    'gamescope-session-plus@ogui-steam.service': RUNNING,
  });

  expect(await readGameModeUnit(host)).toMatchObject({ activeState: 'active' });
});

test('reports a box without Game Mode as not installed', async () => {
  expect(await readGameModeUnit(createSystemdHost({}))).toMatchObject({ isInstalled: false });
});
