import {
  cecDeliverySchema,
  cecPowerStateSchema,
  cecStatusSchema,
  type CecKey,
  type CecPower,
  type CecStatus,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

// Shorter than the default, so that a sleeping box's TV soon shows as unreachable.
const TIMEOUT_MS = 6000;

export function fetchCecStatus(client: AgentClient): Promise<CecStatus> {
  return client.requestJson({ method: 'GET', path: '/v1/cec' }, cecStatusSchema);
}

export async function fetchCecPower(client: AgentClient): Promise<CecPower> {
  const request = { method: 'GET', path: '/v1/cec/power', timeoutMs: TIMEOUT_MS } as const;
  return (await client.requestJson(request, cecPowerStateSchema)).power;
}

/** Resolves to whether the message was delivered on the HDMI-CEC bus. */
async function sendCommand(client: AgentClient, path: string, body?: unknown): Promise<boolean> {
  const request = { method: 'POST', path, body, timeoutMs: TIMEOUT_MS } as const;
  return (await client.requestJson(request, cecDeliverySchema)).isDelivered;
}

export function setCecPower(client: AgentClient, isOn: boolean): Promise<boolean> {
  return sendCommand(client, '/v1/cec/power', { isOn });
}

export function announceCecActiveSource(client: AgentClient): Promise<boolean> {
  return sendCommand(client, '/v1/cec/active-source');
}

export function pressCecKey(client: AgentClient, key: CecKey): Promise<boolean> {
  return sendCommand(client, '/v1/cec/key', { key });
}
