import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { startSleepTimer } from '@armrest/mobile/src/services/agent/api/power.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { ensureSetup, listenForShutdownNotice, pairPhone, restartAgent } from './guest/guestAgent';
import { runCheckedInGuest } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

// With this setting the kernel freezes every process, and resumes by itself after 5 s.
const ENABLE_TEST_SUSPEND = 'echo freezer > /sys/power/pm_test';

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
  await runCheckedInGuest('root', ENABLE_TEST_SUSPEND);
});

afterAll(() => client.closeConnections());

function startTimer(delayS: number) {
  return retryOnTimeout(() => startSleepTimer(client, { trigger: 'delay', delayS }));
}

async function readTimer() {
  return (await retryOnTimeout(() => fetchTelemetry(client, []))).sleepTimer;
}

function waitForResume(expectedSuspendCount: number) {
  return waitForSuccess(() =>
    runCheckedInGuest(
      'root',
      `grep -x ${expectedSuspendCount} /sys/power/suspend_stats/success && ! systemctl list-jobs | grep suspend`,
    ),
  );
}

test('a timer outlasts a restart of the agent', async () => {
  await startTimer(3600);

  await restartAgent();

  expect(await readTimer()).toMatchObject({ state: 'counting_down' });
});

test('a sleep that another program requests is announced, and drops the timer', async () => {
  await startTimer(3600);
  const { notice } = await listenForShutdownNotice(client);

  await runCheckedInGuest('root', 'systemctl suspend');

  expect(await notice).toBe('suspend');
  await waitForResume(1);
  expect(await readTimer()).toBeNull();
});

test('a timer suspends the kernel', async () => {
  await startTimer(3);

  await waitForResume(2);

  expect(await readTimer()).toBeNull();
});
