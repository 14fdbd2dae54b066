import { SCREEN_FRAME_AGE_HEADER } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { createFrameCapturer } from './frameCapturer';

export function createScreenRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const captureFrame = createFrameCapturer(context);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/screen', async (c) => {
    const { jpeg, startedAtMs } = await captureFrame();
    return c.body(new Uint8Array(jpeg), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'no-store',
      [SCREEN_FRAME_AGE_HEADER]: String(Math.round(performance.now() - startedAtMs)),
    });
  });

  return routes;
}
