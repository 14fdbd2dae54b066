import {
  ACTION_TIMEOUT_MS,
  actionResultSchema,
  serviceListSchema,
  type ActionOutcome,
  type RestartServiceRequest,
  type ServiceSummary,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchServices(client: AgentClient): Promise<ServiceSummary[]> {
  const { services } = await client.requestJson(
    { method: 'GET', path: '/v1/services' },
    serviceListSchema,
  );
  return services;
}

export async function restartService(client: AgentClient, unit: string): Promise<ActionOutcome> {
  const body: RestartServiceRequest = { unit };
  const { outcome } = await client.requestJson(
    { method: 'POST', path: '/v1/services/restart', body, timeoutMs: ACTION_TIMEOUT_MS },
    actionResultSchema,
  );
  return outcome;
}
