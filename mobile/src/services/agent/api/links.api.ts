import type { AgentClient } from '../agentClient.types';

export async function openLink(client: AgentClient, url: string): Promise<void> {
  await client.sendRequest({ method: 'POST', path: '/v1/links/open', body: { url } });
}
