import { createAgentContext } from '../../agentContext';
import * as runningPrograms from '../../launchers/runningPrograms';
import { readSleepTimer } from '../../telemetry/sleepTimerFile';
import { createTestHost, writeHostFiles } from '../../testing/createTestHost';
import { buildProcessFiles } from '../../testing/processFiles';
import { listExecutedCommands, stubPrograms } from '../../testing/stubPrograms';
import { SleepScheduler } from './sleepScheduler';

jest.mock('../../launchers/runningPrograms');

const BOOT_ID_PATH = '/proc/sys/kernel/random/boot_id';
const SUSPEND_COUNT_PATH = '/sys/power/suspend_stats/success';
const STEP_S = 15;
const AFTER_15_MINUTES = { trigger: 'delay', delayS: 900 };
const AFTER_DOWNLOADS = { trigger: 'downloads' };
const STALLED_DOWNLOAD = { appId: 10, state: 'downloading', downloadedBytes: 5 };
const ACTIVE_DOWNLOAD = { ...STALLED_DOWNLOAD, bytesPerSecond: 1 };
const PAUSED_DOWNLOAD = { ...STALLED_DOWNLOAD, state: 'paused' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setGameRunning(isRunning: boolean): void {
  jest.mocked(runningPrograms.listRunningPrograms).mockReturnValue(isRunning ? [{}] : []);
}

async function startTimer(request, downloads = []) {
  let uptimeS = 1000;
  const host = createTestHost({
    '/run/user/1000/bus': '',
    '/proc/uptime': `${uptimeS}.00`,
    [BOOT_ID_PATH]: 'first-boot',
    [SUSPEND_COUNT_PATH]: '0',
  });
  const context = createAgentContext(host);
  const readDownloads = jest.spyOn(context.steamLibrary, 'readDownloads');
  readDownloads.mockResolvedValue(downloads);
  setGameRunning(false);
  const scheduler = new SleepScheduler(context);
  await scheduler.startTimer(request, { id: 'phone-1', name: 'Test phone' });

  /** As during a sleep, in which the agent's own timers stop. */
  function advanceUptime(durationS: number): void {
    uptimeS += durationS;
    writeHostFiles(host, { '/proc/uptime': `${uptimeS}.00` });
  }

  async function advanceMinutes(minutes: number): Promise<void> {
    for (let elapsedS = 0; elapsedS < minutes * 60; elapsedS += STEP_S) {
      advanceUptime(STEP_S);
      await jest.advanceTimersByTimeAsync(STEP_S * 1000);
    }
  }

  async function restartAgent(downtimeMinutes: number): Promise<void> {
    context.events.emit('stopping');
    await advanceMinutes(downtimeMinutes);
    new SleepScheduler(createAgentContext(host));
    await jest.advanceTimersByTimeAsync(0);
  }

  const countSuspends = () =>
    listExecutedCommands(host).filter((argv) => argv.includes('suspend')).length;

  /** Null when the box stays on for three hours. */
  async function measureMinutesUntilSuspend(): Promise<number | null> {
    for (let minutes = 0; minutes <= 180; minutes += 1) {
      if (countSuspends() > 0) return minutes;
      await advanceMinutes(1);
    }
    return null;
  }

  return {
    host,
    events: context.events,
    scheduler,
    readDownloads,
    advanceUptime,
    advanceMinutes,
    restartAgent,
    countSuspends,
    measureMinutesUntilSuspend,
  };
}

test.each([
  [1, 14],
  [14, 5],
])(
  'a rollback after %i of 15 minutes is followed by the suspend %i minutes later',
  async (elapsedMinutes, expectedMinutes) => {
    const box = await startTimer(AFTER_15_MINUTES);
    await box.advanceMinutes(elapsedMinutes);

    box.events.emit('rollbackRequested');

    expect(await box.measureMinutesUntilSuspend()).toBe(expectedMinutes);
  },
);

test('suspends when the delay has passed', async () => {
  const box = await startTimer(AFTER_15_MINUTES);

  expect(await box.measureMinutesUntilSuspend()).toBe(15);
});

test('a cancelled timer leaves nothing scheduled', async () => {
  const box = await startTimer(AFTER_15_MINUTES);

  box.scheduler.cancelTimer();

  expect(readSleepTimer(box.host)).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test('keeps its deadline across an agent restart', async () => {
  const box = await startTimer(AFTER_15_MINUTES);
  await box.advanceMinutes(5);

  await box.restartAgent(1);

  expect(await box.measureMinutesUntilSuspend()).toBe(9);
});

test('does not fire late when the agent returns long after the deadline', async () => {
  const box = await startTimer(AFTER_15_MINUTES);

  await box.restartAgent(60);

  expect(await box.measureMinutesUntilSuspend()).toBeNull();
});

test.each([-3, 3])('ignores a clock change of %i hours', async (hours) => {
  const box = await startTimer(AFTER_15_MINUTES);

  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await box.restartAgent(0);

  expect(await box.measureMinutesUntilSuspend()).toBe(15);
});

test.each([
  ['a reboot', { [BOOT_ID_PATH]: 'second-boot' }, 0],
  ['a sleep of 5 s', { [SUSPEND_COUNT_PATH]: '1' }, 5],
  ['a hibernation past the deadline, which the kernel does not count', {}, 8 * 3600],
])('is dropped by %s', async (_description, files, durationS) => {
  const box = await startTimer(AFTER_15_MINUTES);

  writeHostFiles(box.host, files);
  box.advanceUptime(durationS);

  expect(readSleepTimer(box.host)).toBeNull();
  expect(await box.measureMinutesUntilSuspend()).toBeNull();
});

test.each([
  ['exits with 1', { exitCode: 1 }],
  ['exits with 0 and has no effect', { exitCode: 0 }],
])('reports a suspend that %s, and does not retry', async (_description, reply) => {
  const box = await startTimer(AFTER_15_MINUTES);
  stubPrograms(box.host, {
    suspend: reply,
    ListInhibitors: '{"data":[[["sleep","Backup","Copying saves","block",0,1]]]}',
  });

  await box.advanceMinutes(60);

  expect(readSleepTimer(box.host)).toMatchObject({
    state: 'failed',
    inhibitors: [{ name: 'Backup' }],
  });
  expect(box.countSuspends()).toBe(1);
});

describe('after downloads', () => {
  test.each([
    ['continues', null, [ACTIVE_DOWNLOAD]],
    ['finishes', 1, []],
    ['is paused', 10, [PAUSED_DOWNLOAD]],
    ['is queued', 30, [{ ...STALLED_DOWNLOAD, state: 'queued' }]],
    ['stalls', 30, [STALLED_DOWNLOAD]],
  ])('when the download %s, minutesUntilSuspend=%s', async (_description, expected, downloads) => {
    const box = await startTimer(AFTER_DOWNLOADS, [ACTIVE_DOWNLOAD]);
    await box.advanceMinutes(20);

    box.readDownloads.mockResolvedValue(downloads);

    expect(await box.measureMinutesUntilSuspend()).toBe(expected);
  });

  test('waits again for a download that is resumed', async () => {
    const box = await startTimer(AFTER_DOWNLOADS, [PAUSED_DOWNLOAD]);
    await box.advanceMinutes(9);

    box.readDownloads.mockResolvedValue([ACTIVE_DOWNLOAD]);

    expect(await box.measureMinutesUntilSuspend()).toBeNull();
  });

  test('waits while a Remote Play stream runs', async () => {
    const box = await startTimer(AFTER_DOWNLOADS);

    writeHostFiles(box.host, buildProcessFiles({ processId: 4000, name: 'streaming_clien' }));

    expect(await box.measureMinutesUntilSuspend()).toBeNull();
  });

  test('waits until 5 minutes after a game has ended', async () => {
    const box = await startTimer(AFTER_DOWNLOADS);
    setGameRunning(true);
    await box.advanceMinutes(60);

    setGameRunning(false);

    expect(await box.measureMinutesUntilSuspend()).toBe(5);
  });
});
