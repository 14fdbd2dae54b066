import { audioOutputRequestSchema, muteRequestSchema, volumeRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import pLimit from 'p-limit';
import type { AgentContext } from '../agentContext';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { readAudioState, selectAudioOutput } from './audioOutputs';
import { changeVolume, setMute } from './volume';

const MAX_PENDING_CHANGES = 32;
const RETRY_AFTER_S = 1;

export function createAudioRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const changeQueue = pLimit(1);
  const routes = new Hono<RouteEnvironment>();

  /** wpctl reads the volume and then writes the sum, so one of two overlapping steps would be lost. */
  function enqueueChange<T>(applyChange: () => Promise<T>): Promise<T> {
    const { pendingCount } = changeQueue;
    if (pendingCount < MAX_PENDING_CHANGES) return changeQueue(applyChange);
    const message = `Too many audio changes are pending: pendingCount=${pendingCount}`;
    throw new ApiError('rate_limited', message, RETRY_AFTER_S);
  }

  routes.get('/audio', async (c) => {
    assertAudioSupported(host);
    return c.json(await readAudioState(host));
  });

  routes.post('/audio/volume', async (c) => {
    assertAudioSupported(host);
    const request = await parseRequestBody(c.req, volumeRequestSchema);
    return c.json(await enqueueChange(() => changeVolume(host, request, c.get('device'))));
  });

  routes.post('/audio/mute', async (c) => {
    assertAudioSupported(host);
    const { isMuted } = await parseRequestBody(c.req, muteRequestSchema);
    return c.json(await enqueueChange(() => setMute(host, isMuted, c.get('device'))));
  });

  routes.post('/audio/output', async (c) => {
    assertAudioSupported(host);
    const { outputId } = await parseRequestBody(c.req, audioOutputRequestSchema);
    await enqueueChange(() => selectAudioOutput(host, outputId, c.get('device')));
    return c.json(await readAudioState(host));
  });

  return routes;
}

function assertAudioSupported(host: LinuxHost): void {
  if (isProgramInstalled(host, 'wpctl')) return;
  throw new ApiError('unsupported', 'Audio control needs PipeWire: missingProgram=wpctl');
}
