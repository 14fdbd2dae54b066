import { remotePlayHostListSchema, type RemotePlayHost } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchRemotePlayHosts(client: AgentClient): Promise<RemotePlayHost[]> {
  const { hosts } = await client.requestJson(
    { method: 'GET', path: '/v1/remote-play/hosts' },
    remotePlayHostListSchema,
  );
  return hosts;
}

export async function startStream(
  client: AgentClient,
  hostId: string,
  appId: number,
): Promise<void> {
  const path = `/v1/remote-play/hosts/${encodeURIComponent(hostId)}/stream`;
  await client.sendRequest({ method: 'POST', path, body: { appId } });
}
