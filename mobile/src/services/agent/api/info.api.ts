import { agentInfoSchema, type AgentInfo } from '@armrest/shared';
import type { AgentClient, RequestOptions } from '../agentClient.types';

export function fetchAgentInfo(
  client: Pick<AgentClient, 'requestJson'>,
  options?: RequestOptions,
): Promise<AgentInfo> {
  return client.requestJson({ ...options, method: 'GET', path: '/v1/info' }, agentInfoSchema);
}
