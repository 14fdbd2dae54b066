import { mediaStateSchema, type MediaCommand, type MediaState } from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export function fetchMediaState(client: AgentClient): Promise<MediaState> {
  return client.requestJson({ method: 'GET', path: '/v1/media' }, mediaStateSchema);
}

export function sendMediaCommand(
  client: AgentClient,
  playerId: string,
  command: MediaCommand,
): Promise<MediaState> {
  return client.requestJson(
    { method: 'POST', path: `/v1/media/${command}`, body: { playerId } },
    mediaStateSchema,
  );
}
