import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { startSleepTimer } from '@armrest/mobile/src/services/agent/api/power.api';
import { fetchUncleanShutdown } from '@armrest/mobile/src/services/agent/api/report.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { ensureSetup, pairPhone, readInputState, waitForAgent } from './guest/guestAgent';
import { logOut, runCheckedInGuest, startOnTerminal, waitForBoot } from './guest/guestShell';
import { retryOnTimeout } from './guest/retry';
import { listenForShutdownNotice } from './guest/shutdownNotice';

let client: AgentClient;
let previousBootId: string;
let announcedAction: string | null;

function readBootId(): Promise<string> {
  return runCheckedInGuest('root', 'systemd-id128 boot-id');
}

// Another user holds the seat throughout, so logind checks `reboot-multiple-sessions`.
beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
  previousBootId = await readBootId();
  await logOut('deck');
  const sessionEndedByReboot = startOnTerminal('root', 'sleep infinity');

  await retryOnTimeout(() => startSleepTimer(client, { trigger: 'delay', delayS: 3600 }));
  const { notice } = await listenForShutdownNotice(client);
  await waitForAgent(client);
  await runAction(client, 'reboot');
  announcedAction = await notice;

  await sessionEndedByReboot.result;
  await waitForBoot();
});

afterAll(() => client.closeConnections());

test('Reboot changes the boot id', async () => {
  expect(await readBootId()).not.toBe(previousBootId);
});

test('a connected phone gets a notice of the reboot', () => {
  expect(announcedAction).toBe('reboot');
});

test('the reboot drops the sleep timer', async () => {
  expect((await retryOnTimeout(() => fetchTelemetry(client, []))).sleepTimer).toBeNull();
});

test('the same token works before the user logs in', async () => {
  expect(await waitForAgent(client)).toMatchObject({ hostname: 'guest' });
  expect(await runCheckedInGuest('root', 'loginctl list-sessions')).not.toContain('deck');
});

test('uinput is still accessible', async () => {
  expect(await readInputState(client)).toBe('connected');
});

test("the new boot's system log is readable", async () => {
  const request = { unit: 'system/systemd-logind.service', cursor: null };

  const { lines } = await retryOnTimeout(() => fetchLogPage(client, request));

  expect(lines[0].cursor).toContain(`b=${await readBootId()}`);
});

test('the reboot is not reported as an unclean shutdown', async () => {
  expect(await retryOnTimeout(() => fetchUncleanShutdown(client))).toBeNull();
});
