import { createTestHost } from '../testing/createTestHost';
import { seedDevice } from '../testing/seedDevice';
import { sendRequest, startTestAgent } from '../testing/startTestAgent';

const HOUR_MS = 3_600_000;

async function startWithGuest() {
  const clocks = { wallMs: Date.UTC(2027, 0, 9, 20), monotonicMs: 0 };
  const host = {
    ...createTestHost(),
    getTimeMs: () => clocks.wallMs,
    getMonotonicTimeMs: () => clocks.monotonicMs,
  };
  const token = await seedDevice(host, 'Guest phone', 'guest');
  let agent = await startTestAgent(host);
  return {
    sendGuestRequest: () => sendRequest(agent, 'DELETE /v1/pairing', { token }),
    readRemainingHours: () => (agent.listDevices()[0]?.remainingS ?? 0) / 3600,
    advanceClocks: ({ wallHours = 0, monotonicHours = 0 }) => {
      clocks.wallMs += wallHours * HOUR_MS;
      clocks.monotonicMs += monotonicHours * HOUR_MS;
    },
    restartAgent: async ({ wallHours }: { wallHours: number }) => {
      await agent.stop();
      clocks.wallMs += wallHours * HOUR_MS;
      clocks.monotonicMs = 0;
      agent = await startTestAgent(host);
    },
  };
}

test("refuses a guest's token after 12 hours", async () => {
  const { advanceClocks, sendGuestRequest } = await startWithGuest();

  advanceClocks({ wallHours: 12, monotonicHours: 12 });

  expect(await sendGuestRequest()).toMatchObject({ status: 401 });
});

test.each([
  { condition: 'the box runs', wallHours: 5, monotonicHours: 5 },
  { condition: 'the box is suspended', wallHours: 5, monotonicHours: 0 },
  { condition: 'the clock is set back', wallHours: -48, monotonicHours: 5 },
])('counts 5 hours in which $condition', async (elapsedTime) => {
  const { advanceClocks, readRemainingHours } = await startWithGuest();

  advanceClocks(elapsedTime);

  expect(readRemainingHours()).toBe(7);
});

test('counts a suspend that follows a clock change', async () => {
  const { advanceClocks, readRemainingHours } = await startWithGuest();
  advanceClocks({ wallHours: -48 });
  readRemainingHours();

  advanceClocks({ wallHours: 5 });

  expect(readRemainingHours()).toBe(7);
});

test.each([
  { wallHours: 0, expectedHours: 7 },
  { wallHours: 3, expectedHours: 4 },
  { wallHours: 8, expectedHours: 0 },
  { wallHours: -48, expectedHours: 7 },
])(
  'leaves $expectedHours of 7 hours after a restart in which the clock moves $wallHours hours',
  async ({ wallHours, expectedHours }) => {
    const { advanceClocks, restartAgent, readRemainingHours } = await startWithGuest();
    advanceClocks({ wallHours: 5, monotonicHours: 5 });

    await restartAgent({ wallHours });

    expect(readRemainingHours()).toBe(expectedHours);
  },
);
