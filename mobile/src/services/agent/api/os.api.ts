import {
  lastRollbackSchema,
  OS_STATUS_TIMEOUT_MS,
  osStatusSchema,
  type OsStatus,
  type RollbackResult,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export function fetchOsStatus(client: AgentClient): Promise<OsStatus> {
  return client.requestJson(
    { method: 'GET', path: '/v1/os', timeoutMs: OS_STATUS_TIMEOUT_MS },
    osStatusSchema,
  );
}

export async function fetchRollbackResult(client: AgentClient): Promise<RollbackResult | null> {
  const { result } = await client.requestJson(
    { method: 'GET', path: '/v1/os/last-rollback', timeoutMs: OS_STATUS_TIMEOUT_MS },
    lastRollbackSchema,
  );
  return result;
}
