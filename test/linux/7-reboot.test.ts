import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { startSleepTimer } from '@armrest/mobile/src/services/agent/api/power.api';
import { fetchUncleanShutdown } from '@armrest/mobile/src/services/agent/api/report.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import {
  ensureSetup,
  listenForShutdownNotice,
  pairPhone,
  readInputState,
  waitForAgent,
} from './guest/guestAgent';
import { logOut, runCheckedInGuest, startOnTerminal, waitForBoot } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

const GPU_ERROR = 'amdgpu 0000:03:00.0: amdgpu: ring gfx_0.0.0 timeout, signaled seq=91';

let client: AgentClient;
let previousBootId: string;
let announcedAction: string | null;

function readBootId(): Promise<string> {
  return runCheckedInGuest('root', 'systemd-id128 boot-id');
}

/** Resets the machine without a shutdown. The SSH connections get no notice, so they are closed here. */
async function resetGuest(): Promise<void> {
  await runCheckedInGuest('root', 'journalctl --sync && sync');
  await waitForAgent(client);
  const terminal = startOnTerminal('root', 'echo resetting; sleep 1; echo b > /proc/sysrq-trigger');
  await terminal.waitForOutput('resetting');
  await waitForSuccess(() => expect(fetchAgentInfo(client)).rejects.toThrow());
  await Promise.all([logOut('root'), logOut('deck'), logOut('visitor'), terminal.stopProcess()]);
  await waitForBoot();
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

test("after a reset, reports an unclean shutdown with the kernel's last error", async () => {
  await runCheckedInGuest('root', `echo '<3>${GPU_ERROR}' > /dev/kmsg`);

  await resetGuest();

  expect(await retryOnTimeout(() => fetchUncleanShutdown(client))).toMatchObject({
    cause: 'gpu_hang',
    causeLine: { message: GPU_ERROR },
  });
});
