import { createStore } from 'zustand';
import { WAKE_TIMEOUT_MS } from '../services/wake/wake.service';
import { wakeBox } from './wakeBox';

const PENDING_SLEEP = { actionId: 'suspend', startedAtMs: 0, isComplete: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The last of `probeResults` repeats. */
function startWake(
  probeResults,
  {
    macAddresses = ['02:00:00:00:00:01'],
    sendWakeOnLan = jest.fn().mockResolvedValue('broadcast'),
    shutdown = null,
  } = {},
) {
  const abortController = new AbortController();
  let probeIndex = 0;
  const runtime = {
    platform: { getTimeMs: () => 0 },
    boxesStore: createStore(() => ({
      boxes: [{ id: 'box', macAddresses, lastIp: '127.0.0.2' }],
      agentClients: { box: {} },
    })),
    telemetryStore: createStore(() => ({ liveStates: { box: { shutdown } } })),
    sendWakeOnLan,
    pollBox: jest.fn(async () => {
      const isResponding = probeResults[probeIndex++] ?? probeResults.at(-1);
      return { status: 'online', consecutiveFailureCount: isResponding ? 0 : 1 };
    }),
  };
  const outcome = wakeBox(runtime, 'box', abortController.signal).then(
    () => 'awake',
    (error) => error.errorCode,
  );

  async function readOutcome() {
    await jest.advanceTimersByTimeAsync(WAKE_TIMEOUT_MS);
    return outcome;
  }

  return { runtime, abortController, readOutcome };
}

function createFailingSender() {
  return jest.fn().mockRejectedValue(new Error('Every route failed'));
}

test('repeats the packets until the box responds', async () => {
  const { runtime, readOutcome } = startWake([false, false, true]);

  expect(await readOutcome()).toBe('awake');
  expect(runtime.sendWakeOnLan).toHaveBeenCalledTimes(3);
});

test('times out when the box never responds', async () => {
  expect(await startWake([false]).readOutcome()).toBe('timed_out');
});

test('reports the refused broadcast after 15 s of unicast packets', async () => {
  const sendWakeOnLan = jest.fn().mockResolvedValue('unicast');

  expect(await startWake([false], { sendWakeOnLan }).readOutcome()).toBe('broadcast_refused');
  expect(sendWakeOnLan).toHaveBeenCalledTimes(16);
});

test('waits for a box that a unicast packet has woken', async () => {
  const sendWakeOnLan = jest.fn().mockResolvedValue('unicast');

  expect(await startWake([false, false, true], { sendWakeOnLan }).readOutcome()).toBe('awake');
});

test('ignores the responses of a box that is still going to sleep', async () => {
  const probeResults = [true, true, false, false, true];
  const { runtime, readOutcome } = startWake(probeResults, { shutdown: PENDING_SLEEP });

  expect(await readOutcome()).toBe('awake');
  expect(runtime.pollBox).toHaveBeenCalledTimes(probeResults.length);
});

test('a box whose sleep never happens counts as awake', async () => {
  const { readOutcome } = startWake([true], { shutdown: PENDING_SLEEP });

  expect(await readOutcome()).toBe('awake');
});

test.each([
  ['no_mac_address', false],
  ['awake', true],
])(
  'without a MAC address the outcome is %s when isResponding=%s',
  async (expected, isResponding) => {
    const { readOutcome } = startWake([isResponding], {
      macAddresses: [],
      sendWakeOnLan: createFailingSender(),
    });

    expect(await readOutcome()).toBe(expected);
  },
);

test('keeps waiting when a send fails after an earlier one succeeded', async () => {
  const sendWakeOnLan = createFailingSender().mockResolvedValueOnce('broadcast');

  expect(await startWake([false, false, true], { sendWakeOnLan }).readOutcome()).toBe('awake');
});

test('sends nothing after an abort', async () => {
  const { runtime, abortController, readOutcome } = startWake([false]);
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();
  await readOutcome();

  expect(runtime.sendWakeOnLan).toHaveBeenCalledTimes(1);
});
