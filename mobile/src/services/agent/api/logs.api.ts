import { logPageSchema, type LogPage } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

/** systemd reports a failed unit as a warning, so "errors only" includes this priority. */
export const WARNING_PRIORITY = 4;

interface LogPageRequest {
  unit: string;
  /** The previous page's `nextCursor`, or null for the newest page. */
  cursor: string | null;
  /** Keeps the lines of this syslog priority or a more severe one. */
  maxPriority?: number;
}

export function fetchLogPage(
  client: AgentClient,
  { unit, cursor, maxPriority }: LogPageRequest,
): Promise<LogPage> {
  let path = `/v1/logs?unit=${encodeURIComponent(unit)}`;
  if (cursor !== null) path += `&cursor=${encodeURIComponent(cursor)}`;
  if (maxPriority !== undefined) path += `&maxPriority=${maxPriority}`;
  return client.requestJson({ method: 'GET', path }, logPageSchema);
}
