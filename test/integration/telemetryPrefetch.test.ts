import { createTestHost, writeHostFiles } from '@armrest/agent/src/testing/createTestHost';
import { buildProcessFiles } from '@armrest/agent/src/testing/processFiles';
import { pairDevice, sendRequest, startTestAgent } from '@armrest/agent/src/testing/startTestAgent';

const POLL_INTERVAL_MS = 2000;

/** Game Mode starts between the prefetch and the third poll, which is then due. */
async function startWithOutdatedPrefetch() {
  const host = createTestHost();
  const agent = await startTestAgent(host);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const token = await pairDevice(agent);
  const otherToken = await pairDevice(agent);
  const pollSession = async (pollingToken: string) =>
    (await sendRequest(agent, 'GET /v1/telemetry', { token: pollingToken })).body.session;

  await pollSession(token);
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  await pollSession(token);
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'gamescope' }));
  return { agent, token, otherToken, pollSession };
}

afterEach(() => jest.useRealTimers());

test('a poll after a POST from any phone gets a new reading', async () => {
  const { agent, token, otherToken, pollSession } = await startWithOutdatedPrefetch();

  await sendRequest(agent, 'POST /v1/actions/switch-to-game-mode', { token: otherToken });

  expect(await pollSession(token)).toBe('game');
});

test("another phone's poll leaves the prefetched reading in use", async () => {
  const { token, otherToken, pollSession } = await startWithOutdatedPrefetch();

  await pollSession(otherToken);

  expect(await pollSession(token)).toBe('unknown');
});
