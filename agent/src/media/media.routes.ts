import { mediaCommandSchema, mediaRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody, parseRequestValue } from '../http/parseRequest';
import { readMediaState, sendMediaCommand } from './mediaPlayers';

export function createMediaRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  let lastControlledId: string | undefined;
  const routes = new Hono<RouteEnvironment>();

  routes.get('/media', async (c) => c.json(await readMediaState(host, lastControlledId)));

  routes.post('/media/:command', async (c) => {
    const command = parseRequestValue('command', c.req.param('command'), mediaCommandSchema);
    const { playerId } = await parseRequestBody(c.req, mediaRequestSchema);
    await sendMediaCommand(host, playerId, command, c.var.device);
    lastControlledId = playerId;
    return c.json(await readMediaState(host, lastControlledId));
  });

  return routes;
}
