import { wakeOnLanStatusSchema, type WakeOnLanStatus } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

// The box can be asleep. This leaves 1.5 s for `lastIp` after mDNS has timed out.
const WAKE_REQUEST_TIMEOUT_MS = 3000;

/** Has the agent broadcast the magic packet of `macAddress` on its own subnets. */
export async function requestWakePacket(client: AgentClient, macAddress: string): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/v1/wake-on-lan',
    body: { macAddress },
    timeoutMs: WAKE_REQUEST_TIMEOUT_MS,
  });
}

export function fetchWakeOnLanStatus(client: AgentClient): Promise<WakeOnLanStatus> {
  return client.requestJson({ method: 'GET', path: '/v1/wake-on-lan' }, wakeOnLanStatusSchema);
}
