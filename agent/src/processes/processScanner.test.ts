import { rmSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { resolveHostPath } from '../host/hostFiles';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { ProcessScanner } from './processScanner';

const BOOTED_AT_S = 1_800_000_000;
const UPTIME_TICKS = 60_000;

function createScannedTable(...processes: Parameters<typeof buildProcessFiles>) {
  const host = createTestHost({
    '/proc/stat': `cpu 1 2 3\nbtime ${BOOTED_AT_S}\n`,
    ...buildProcessFiles(...processes),
  });
  const processScanner = new ProcessScanner(host);
  processScanner.findProcesses('steam');
  return { host, processScanner };
}

beforeEach(() => jest.useFakeTimers({ now: BOOTED_AT_S * 1000 + UPTIME_TICKS * 10 }));
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('finds the processes with exactly that name, oldest first', () => {
  const { processScanner } = createScannedTable(
    { processId: 10, name: 'steam', startTicks: 200 },
    { processId: 11, name: 'steamwebhelper' },
    { processId: 12, name: 'steam', startTicks: 100 },
  );

  expect(processScanner.findProcesses('steam')).toMatchObject([
    { processId: 12, startedAtMs: (BOOTED_AT_S + 1) * 1000 },
    { processId: 10, startedAtMs: (BOOTED_AT_S + 2) * 1000 },
  ]);
});

test('finds a new process at once', () => {
  const { host, processScanner } = createScannedTable();

  writeHostFiles(host, buildProcessFiles({ processId: 21, name: 'steam' }));

  expect(processScanner.findProcesses('steam')).toHaveLength(1);
});

test('finds a new process that has the id of one that was seen to exit', () => {
  const { host, processScanner } = createScannedTable({ processId: 21, name: 'reaper' });
  rmSync(resolveHostPath(host, '/proc/21'), { recursive: true });
  processScanner.findProcesses('reaper');

  writeHostFiles(host, buildProcessFiles({ processId: 21, name: 'steam' }));

  expect(processScanner.findProcesses('steam')).toHaveLength(1);
});

test('finds a renamed process once when both of its names match', () => {
  const { host, processScanner } = createScannedTable({ processId: 10, name: 'gamescope' });
  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'gamescope-wl' }));
  processScanner.findProcesses('gamescope');

  expect(processScanner.findProcesses('gamescope', 'gamescope-wl')).toHaveLength(1);
});

test('omits an exited process at once', () => {
  const { host, processScanner } = createScannedTable({ processId: 10, name: 'steam' });

  rmSync(resolveHostPath(host, '/proc/10'), { recursive: true });

  expect(processScanner.findProcesses('steam')).toEqual([]);
});

test('never finds a process under its former name', () => {
  const { host, processScanner } = createScannedTable({ processId: 10, name: 'steam' });

  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'bash' }));

  expect(processScanner.findProcesses('steam')).toEqual([]);
});

test.each([
  { age: 'a starting', startTicks: UPTIME_TICKS, delayMs: 0 },
  { age: 'a starting', startTicks: UPTIME_TICKS, delayMs: 10_000 },
  { age: 'an old', startTicks: 0, delayMs: 25_000 },
])('finds $age process under its new name after $delayMs ms', ({ startTicks, delayMs }) => {
  const { host, processScanner } = createScannedTable({ processId: 10, name: 'bash', startTicks });

  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'steam', startTicks }));
  jest.advanceTimersByTime(delayMs);

  expect(processScanner.findProcesses('steam')).toHaveLength(1);
});

test('finds an old process under its new name after a background scan', async () => {
  const { host, processScanner } = createScannedTable({
    processId: 10,
    name: 'bash',
    startTicks: 0,
  });
  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'steam', startTicks: 0 }));
  jest.advanceTimersByTime(10_000);

  expect(processScanner.findProcesses('steam')).toEqual([]);
  await setImmediate();

  expect(processScanner.findProcesses('steam')).toHaveLength(1);
});

test("omits another user's processes", () => {
  const { processScanner } = createScannedTable({ processId: 10, name: 'steam' });

  jest.spyOn(process, 'getuid').mockReturnValue(54_321);

  expect(processScanner.findProcesses('steam')).toEqual([]);
});

test('lists descendants at every depth, including an adopted orphan', () => {
  const { host, processScanner } = createScannedTable(
    { processId: 10, name: 'reaper' },
    { processId: 11, name: 'proton', parentProcessId: 10 },
    { processId: 12, name: 'game', parentProcessId: 11 },
    { processId: 14, name: 'wineserver', parentProcessId: 13 },
    { processId: 15, name: 'pipewire' },
  );

  writeHostFiles(
    host,
    buildProcessFiles({ processId: 14, name: 'wineserver', parentProcessId: 10 }),
  );

  expect(processScanner.listDescendants(10).map(({ processId }) => processId)).toEqual([
    11, 12, 14,
  ]);
});

test('keeps empty arguments and arguments with spaces', () => {
  const argv = ['reaper', '', 'Ember Ridge.exe'];
  const { processScanner } = createScannedTable({ processId: 10, name: 'reaper', argv });

  expect(processScanner.readArguments(10)).toEqual(argv);
});

test('reads no arguments and no environment from an exited process', () => {
  const { processScanner } = createScannedTable();

  expect(processScanner.readArguments(10)).toEqual([]);
  expect(processScanner.readEnvironment(10)).toEqual({});
});
