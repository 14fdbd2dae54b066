import { audioOutputRequestSchema, muteRequestSchema, volumeRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import { createBoundedQueue } from '../http/boundedQueue';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { readAudioState, selectAudioOutput } from './audioOutputs';
import { changeVolume, setMute } from './volume';

const MAX_PENDING_CHANGES = 32;

export function createAudioRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  // wpctl reads the volume and then writes the sum, so one of two overlapping steps would be lost.
  const enqueueChange = createBoundedQueue('audio changes', MAX_PENDING_CHANGES);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/audio', async (c) => {
    assertAudioSupported(host);
    return c.json(await readAudioState(host));
  });

  routes.post('/audio/volume', async (c) => {
    assertAudioSupported(host);
    const request = await parseRequestBody(c.req, volumeRequestSchema);
    return c.json(await enqueueChange(() => changeVolume(host, request, c.var.device)));
  });

  routes.post('/audio/mute', async (c) => {
    assertAudioSupported(host);
    const { isMuted } = await parseRequestBody(c.req, muteRequestSchema);
    return c.json(await enqueueChange(() => setMute(host, isMuted, c.var.device)));
  });

  routes.post('/audio/output', async (c) => {
    assertAudioSupported(host);
    const { outputId } = await parseRequestBody(c.req, audioOutputRequestSchema);
    await enqueueChange(() => selectAudioOutput(host, outputId, c.var.device));
    return c.json(await readAudioState(host));
  });

  return routes;
}

function assertAudioSupported(host: LinuxHost): void {
  if (isProgramInstalled(host, 'wpctl')) return;
  throw new ApiError('unsupported', 'Audio control needs PipeWire: missingProgram=wpctl');
}
