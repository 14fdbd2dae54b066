import { startStreamRequestSchema, type RemotePlayHostList } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { launchSteamApp } from '../steam/steamClient';
import { RemoteHostReader } from './remoteHostReader';

export function createRemotePlayRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const reader = new RemoteHostReader(context);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/remote-play/hosts', async (c) =>
    c.json({ hosts: await reader.listHosts() } satisfies RemotePlayHostList),
  );

  routes.post('/remote-play/hosts/:id/stream', async (c) => {
    const id = c.req.param('id');
    const { appId } = await parseRequestBody(c.req, startStreamRequestSchema);
    const remoteHost = (await reader.listHosts()).find((candidate) => candidate.id === id);
    if (!remoteHost) throw new ApiError('not_found', `Remote Play host is unknown: id=${id}`);
    // In both of these cases Steam would offer to install the game instead.
    if (!remoteHost.online) {
      throw new ApiError('unsupported', `Remote Play host is offline: id=${id}`);
    }
    if (!remoteHost.games.some((game) => game.appId === appId)) {
      throw new ApiError('not_found', `Remote Play host lacks the game: id=${id} appId=${appId}`);
    }
    await launchSteamApp(context, { appId }, c.var.device);
    return c.body(null, 204);
  });

  return routes;
}
