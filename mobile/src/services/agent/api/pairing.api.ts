import type { AgentClient } from '../agentClient.types';

/** Revokes this phone's token on the agent. */
export async function revokePairing(client: AgentClient): Promise<void> {
  await client.sendRequest({ method: 'DELETE', path: '/v1/pairing' });
}
