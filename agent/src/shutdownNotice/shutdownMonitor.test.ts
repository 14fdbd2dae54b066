import { once } from 'node:events';
import { SHUTDOWN_NOTICE_WAIT_MS } from '@armrest/shared';
import { createTestHost } from '../testing/createTestHost';
import { ShutdownMonitor } from './shutdownMonitor';

const SIGNAL_LINES = {
  suspend: ['signal path=/org/freedesktop/login1; member=PrepareForSleep', '   boolean true'],
  reboot: [
    'signal path=/org/freedesktop/systemd1; member=JobNew',
    '   uint32 812',
    '   object path "/org/freedesktop/systemd1/job/812"',
    '   string "reboot.target"',
  ],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createMonitor() {
  const streamProgram = jest.fn(({ signal }) => once(signal, 'abort'));
  const monitor = new ShutdownMonitor(createTestHost({}, { streamProgram }));

  function printSignal(actionId) {
    const [{ onLine }] = streamProgram.mock.lastCall;
    for (const line of SIGNAL_LINES[actionId]) onLine(line);
  }
  return { monitor, streamProgram, printSignal };
}

test('notifies every waiting phone from one process', async () => {
  const { monitor, streamProgram, printSignal } = createMonitor();
  const notices = Promise.all([monitor.waitForShutdown(), monitor.waitForShutdown()]);

  printSignal('suspend');

  expect(await notices).toEqual(['suspend', 'suspend']);
  expect(streamProgram).toHaveBeenCalledTimes(1);
});

test.each([
  [1000, 'reboot', 'reboot'],
  [30_000, 'reboot', null],
  [1000, 'suspend', null],
])('a request %i ms after a %s signal resolves to %s', async (delayMs, actionId, expected) => {
  const { monitor, printSignal } = createMonitor();
  void monitor.waitForShutdown();
  printSignal(actionId);
  await jest.advanceTimersByTimeAsync(delayMs);

  const notice = monitor.waitForShutdown();
  await jest.advanceTimersByTimeAsync(SHUTDOWN_NOTICE_WAIT_MS);

  expect(await notice).toBe(expected);
});

test('ends the process once no phone waits', async () => {
  const { monitor, streamProgram } = createMonitor();
  void monitor.waitForShutdown();

  await jest.advanceTimersByTimeAsync(2 * SHUTDOWN_NOTICE_WAIT_MS);

  expect(streamProgram.mock.lastCall[0].signal.aborted).toBe(true);
});

test('holds a request for the full time when dbus-monitor is missing', async () => {
  const { monitor, streamProgram } = createMonitor();
  streamProgram.mockRejectedValue(new Error('ENOENT'));
  const onNotice = jest.fn();
  void monitor.waitForShutdown().then(onNotice);

  await jest.advanceTimersByTimeAsync(SHUTDOWN_NOTICE_WAIT_MS - 1);
  expect(onNotice).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onNotice).toHaveBeenCalledWith(null);
});
