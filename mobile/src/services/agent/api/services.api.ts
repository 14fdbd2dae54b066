import { serviceListSchema, type ServiceSummary } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchServices(client: AgentClient): Promise<ServiceSummary[]> {
  const { services } = await client.requestJson(
    { method: 'GET', path: '/v1/services' },
    serviceListSchema,
  );
  return services;
}
