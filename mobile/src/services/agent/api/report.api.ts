import {
  JOURNAL_SEARCH_TIMEOUT_MS,
  lastShutdownSchema,
  systemReportSchema,
  type SystemReport,
  type UncleanShutdown,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export function fetchSystemReport(client: AgentClient): Promise<SystemReport> {
  return client.requestJson(
    { method: 'GET', path: '/v1/report', timeoutMs: JOURNAL_SEARCH_TIMEOUT_MS },
    systemReportSchema,
  );
}

export async function fetchUncleanShutdown(client: AgentClient): Promise<UncleanShutdown | null> {
  const { uncleanShutdown } = await client.requestJson(
    { method: 'GET', path: '/v1/last-shutdown', timeoutMs: JOURNAL_SEARCH_TIMEOUT_MS },
    lastShutdownSchema,
  );
  return uncleanShutdown;
}
