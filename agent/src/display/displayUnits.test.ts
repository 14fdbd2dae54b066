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

const UPTIME_S = 1000;
const CURRENT_TIME_S = 1_800_000_000;

function formatFailureEntry(ageS: number): string {
  const entry = {
    __REALTIME_TIMESTAMP: String((CURRENT_TIME_S - ageS) * 1e6),
    __MONOTONIC_TIMESTAMP: String((UPTIME_S - ageS) * 1e6),
  };
  return `${JSON.stringify(entry)}\n`;
}

function createSystemdHost(
  units: Record<string, Properties>,
  failureAgesS: Record<string, number[]> = {},
  displayManagerAgeS = UPTIME_S,
) {
  const formatUnit = (unitName: string) =>
    Object.entries({ Id: unitName, ...(units[unitName] ?? NOT_FOUND) })
      .map(([name, value]) => `${name}=${value}\n`)
      .join('');

  function formatOutput(argv: ProgramRequest['argv']): string {
    if (argv[0] === 'journalctl') {
      return (failureAgesS[argv.at(-1) ?? ''] ?? []).map(formatFailureEntry).join('');
    }
    if (argv.includes('--value')) return `${(UPTIME_S - displayManagerAgeS) * 1e6}\n`;
    const unitNames = argv.slice(argv.indexOf('--') + 1);
    return unitNames.map(formatUnit).join('\n');
  }

  const runProgram = async ({ argv }: ProgramRequest) => ({
    exitCode: 0,
    stderr: '',
    stdout: formatOutput(argv),
  });
  return createTestHost({}, { runProgram, getTimeMs: () => CURRENT_TIME_S * 1000 });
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

test.each([
  ['the display manager keeps restarting', true, [8, 5, 2], UPTIME_S],
  ['crashes slowly', true, [55, 35, 15], UPTIME_S],
  ['crashed only twice', false, [5, 2], UPTIME_S],
  ['has stopped crashing by itself', false, [17, 14, 11], UPTIME_S],
  ['crashed only before a display manager restart', false, [8, 5, 2], 1],
  ['crashes again after a display manager restart', true, [20, 8, 5, 2], 10],
])('for a session that %s, isCrashLooping is %s', async (_, isCrashLooping, agesS, startAgeS) => {
  const host = createSystemdHost(
    { 'gamescope-session.service': RUNNING },
    { 'USER_UNIT=gamescope-session.service': agesS },
    startAgeS,
  );

  expect(await readGameModeUnit(host)).toMatchObject({ isCrashLooping });
});

test.each([
  ['runs between two crashes', true, 3],
  ['was restarted manually after its crashes', false, 0],
])('for a display manager that %s, isCrashLooping is %s', async (_, isCrashLooping, NRestarts) => {
  const host = createSystemdHost(
    { 'display-manager.service': { ...RUNNING, Id: 'sddm.service', NRestarts } },
    { 'UNIT=sddm.service': [8, 5, 2] },
    1,
  );

  expect(await readDisplayManagerUnit(host)).toMatchObject({ isCrashLooping });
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
