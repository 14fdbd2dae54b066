import { SCREEN_FRAME_AGE_HEADER } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';
import { AgentError } from '../agentError';

interface ScreenFrame {
  jpeg: Uint8Array;
  ageMs: number;
}

export async function fetchScreenFrame(client: AgentClient): Promise<ScreenFrame> {
  const { body, headers } = await client.sendRequest({ method: 'GET', path: '/v1/screen' });
  const ageMs = Number(headers[SCREEN_FRAME_AGE_HEADER]);
  if (!Number.isFinite(ageMs)) {
    throw new AgentError('invalid_response', `Header is missing: name=${SCREEN_FRAME_AGE_HEADER}`);
  }
  return { jpeg: body, ageMs };
}
