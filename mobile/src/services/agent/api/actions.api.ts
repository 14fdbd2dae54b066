import {
  ACTION_TIMEOUT_MS,
  actionListSchema,
  actionResultSchema,
  type ActionId,
  type ActionOutcome,
  type BoxAction,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchActions(client: AgentClient): Promise<BoxAction[]> {
  const { actions } = await client.requestJson(
    { method: 'GET', path: '/v1/actions' },
    actionListSchema,
  );
  return actions;
}

export async function runAction(client: AgentClient, actionId: ActionId): Promise<ActionOutcome> {
  const { outcome } = await client.requestJson(
    { method: 'POST', path: `/v1/actions/${actionId}`, timeoutMs: ACTION_TIMEOUT_MS },
    actionResultSchema,
  );
  return outcome;
}
