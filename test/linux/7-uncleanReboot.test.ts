import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { fetchUncleanShutdown } from '@armrest/mobile/src/services/agent/api/report.api';
import { ensureSetup, pairPhone, waitForAgent } from './guest/guestAgent';
import { logOut, runCheckedInGuest, startOnTerminal, waitForBoot } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

const GPU_ERROR = 'amdgpu 0000:03:00.0: amdgpu: ring gfx_0.0.0 timeout, signaled seq=91';

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
});

afterAll(() => client.closeConnections());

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

test("after a reset, reports an unclean shutdown with the kernel's last error", async () => {
  await runCheckedInGuest('root', `echo '<3>${GPU_ERROR}' > /dev/kmsg`);

  await resetGuest();

  expect(await retryOnTimeout(() => fetchUncleanShutdown(client))).toMatchObject({
    cause: 'gpu_hang',
    causeLine: { message: GPU_ERROR },
  });
});
