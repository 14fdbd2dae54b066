import { telemetrySchema, type Telemetry } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

// Close to the 2 s poll interval, yet leaves 1.5 s for `lastIp` after mDNS has timed out.
const TELEMETRY_TIMEOUT_MS = 3000;

/** `units` are the scoped units whose states the response includes. */
export function fetchTelemetry(client: AgentClient, units: readonly string[]): Promise<Telemetry> {
  const query = units.map((unit) => `unit=${encodeURIComponent(unit)}`).join('&');
  const path = query === '' ? '/v1/telemetry' : `/v1/telemetry?${query}`;
  return client.requestJson(
    { method: 'GET', path, timeoutMs: TELEMETRY_TIMEOUT_MS },
    telemetrySchema,
  );
}
