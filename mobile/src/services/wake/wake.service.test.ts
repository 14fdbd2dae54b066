import { WAKE_TIMEOUT_MS, wakeBox } from './wake.service';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The last of `probeResults` repeats. */
function startWake(probeResults, contextChanges = {}) {
  const abortController = new AbortController();
  let probeIndex = 0;
  const context = {
    box: { macAddresses: ['02:00:00:00:00:01'], lastIp: '127.0.0.2' },
    sendWakePackets: jest.fn().mockResolvedValue(undefined),
    probeBox: jest.fn(async () => probeResults[probeIndex++] ?? probeResults.at(-1)),
    getRemainingShutdownMs: () => 0,
    ...contextChanges,
  };
  const outcome = wakeBox(context, abortController.signal).then(
    () => 'awake',
    (error) => error.errorCode,
  );

  async function readOutcome() {
    await jest.advanceTimersByTimeAsync(WAKE_TIMEOUT_MS);
    return outcome;
  }

  return { context, abortController, readOutcome };
}

function createFailingSender() {
  return jest.fn().mockRejectedValue(new Error('Every route failed'));
}

test('repeats the packets until the box answers', async () => {
  const { context, readOutcome } = startWake([false, false, true]);

  expect(await readOutcome()).toBe('awake');
  expect(context.sendWakePackets).toHaveBeenCalledTimes(3);
});

test('times out when the box never answers', async () => {
  expect(await startWake([false]).readOutcome()).toBe('timed_out');
});

test('ignores the answers of a box that is still going to sleep', async () => {
  const probeResults = [true, true, false, false, true];
  const { context, readOutcome } = startWake(probeResults, {
    getRemainingShutdownMs: () => 15_000,
  });

  expect(await readOutcome()).toBe('awake');
  expect(context.probeBox).toHaveBeenCalledTimes(probeResults.length);
});

test('a box whose sleep never happens counts as awake', async () => {
  const { readOutcome } = startWake([true], { getRemainingShutdownMs: () => 15_000 });

  expect(await readOutcome()).toBe('awake');
});

test.each([
  ['no_mac_address', false],
  ['awake', true],
])('without a MAC address the outcome is %s when isAnswering=%s', async (expected, isAnswering) => {
  const box = { macAddresses: [], lastIp: '127.0.0.2' };
  const { readOutcome } = startWake([isAnswering], { box, sendWakePackets: createFailingSender() });

  expect(await readOutcome()).toBe(expected);
});

test('keeps waiting when a send fails after an earlier one succeeded', async () => {
  const sendWakePackets = createFailingSender().mockResolvedValueOnce(undefined);

  expect(await startWake([false, false, true], { sendWakePackets }).readOutcome()).toBe('awake');
});

test('sends nothing after an abort', async () => {
  const { context, abortController, readOutcome } = startWake([false]);
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();
  await readOutcome();

  expect(context.sendWakePackets).toHaveBeenCalledTimes(1);
});
