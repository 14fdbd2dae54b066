import { once } from 'node:events';
import { SHUTDOWN_NOTICE_WAIT_MS } from '@armrest/shared';
import { createTestHost } from '../testing/createTestHost';
import { ShutdownMonitor } from './shutdownMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createMonitor() {
  const streamProgram = jest.fn(({ signal }) => once(signal, 'abort'));
  return { streamProgram, monitor: new ShutdownMonitor(createTestHost({}, { streamProgram })) };
}

test('notifies every waiting phone from one process', async () => {
  const { monitor, streamProgram } = createMonitor();
  const notices = Promise.all([monitor.waitForShutdown(), monitor.waitForShutdown()]);
  const [{ onLine }] = streamProgram.mock.lastCall;

  onLine('signal path=/org/freedesktop/login1; member=PrepareForSleep');
  onLine('   boolean true');

  expect(await notices).toEqual(['suspend', 'suspend']);
  expect(streamProgram).toHaveBeenCalledTimes(1);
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
