import { displayStatusSchema, type DisplayStatus } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

// The agent takes up to about 4 s when systemctl and journalctl are slow.
const DISPLAY_TIMEOUT_MS = 8000;

export function fetchDisplayStatus(client: AgentClient): Promise<DisplayStatus> {
  return client.requestJson(
    { method: 'GET', path: '/v1/display', timeoutMs: DISPLAY_TIMEOUT_MS },
    displayStatusSchema,
  );
}
