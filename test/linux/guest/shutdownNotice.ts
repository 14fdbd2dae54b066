import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { waitForShutdownNotice } from '@armrest/mobile/src/services/agent/api/power.api';
import { pollUntil } from '@armrest/shared';
import { waitForAgent } from './guestAgent';
import { GUEST_TIMEOUT_MS, runCheckedInGuest } from './guestShell';
import { waitForSuccess } from './retry';

/** Resolves once the agent monitors logind. `notice` resolves to the action that logind announces. */
export async function listenForShutdownNotice(client: AgentClient) {
  await waitForAgent(client);
  const notice = pollUntil(() => waitForShutdownNotice(client), { timeoutMs: GUEST_TIMEOUT_MS });
  await waitForSuccess(() => runCheckedInGuest('root', 'busctl list | grep dbus-monitor'));
  return { notice };
}
