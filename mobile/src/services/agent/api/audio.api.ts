import {
  audioStateSchema,
  boxVolumeSchema,
  type AudioState,
  type BoxVolume,
  type VolumeRequest,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';
import { hasErrorCode } from '../agentError';

/** Resolves to null when the box does not run PipeWire. */
export async function fetchAudioState(client: AgentClient): Promise<AudioState | null> {
  try {
    return await client.requestJson({ method: 'GET', path: '/v1/audio' }, audioStateSchema);
  } catch (error) {
    if (hasErrorCode(error, 'unsupported')) return null;
    throw error;
  }
}

export function changeBoxVolume(client: AgentClient, body: VolumeRequest): Promise<BoxVolume> {
  return client.requestJson({ method: 'POST', path: '/v1/audio/volume', body }, boxVolumeSchema);
}

export function setBoxVolume(client: AgentClient, volumePct: number): Promise<BoxVolume> {
  return client.requestJson(
    { method: 'POST', path: '/v1/audio/volume', body: { volumePct } },
    boxVolumeSchema,
  );
}

export function setBoxMute(client: AgentClient, isMuted: boolean): Promise<BoxVolume> {
  return client.requestJson(
    { method: 'POST', path: '/v1/audio/mute', body: { isMuted } },
    boxVolumeSchema,
  );
}

export function setAudioOutput(client: AgentClient, outputId: string): Promise<AudioState> {
  return client.requestJson(
    { method: 'POST', path: '/v1/audio/output', body: { outputId } },
    audioStateSchema,
  );
}
