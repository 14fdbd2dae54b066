import {
  ACTION_TIMEOUT_MS,
  actionListSchema,
  actionResultSchema,
  powerStatusSchema,
  type ActionId,
  type ActionOutcome,
  type BoxAction,
  type PowerStatus,
  type RollbackRequest,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchActions(client: AgentClient): Promise<BoxAction[]> {
  const { actions } = await client.requestJson(
    { method: 'GET', path: '/v1/actions' },
    actionListSchema,
  );
  return actions;
}

export async function runAction(
  client: AgentClient,
  actionId: ActionId,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  const { outcome } = await client.requestJson(
    { method: 'POST', path: `/v1/actions/${actionId}`, body, timeoutMs: ACTION_TIMEOUT_MS },
    actionResultSchema,
  );
  return outcome;
}

export function fetchPowerStatus(client: AgentClient, timeoutMs?: number): Promise<PowerStatus> {
  return client.requestJson({ method: 'GET', path: '/v1/power', timeoutMs }, powerStatusSchema);
}
