import { createCallDeduplicator, type LastShutdown, type UncleanShutdown } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import type { RouteEnvironment } from '../http/http.types';
import { readUncleanShutdown } from './lastShutdown';

export function createLastShutdownRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const startOrJoinRead = createCallDeduplicator<LinuxHost, UncleanShutdown | null>();
  const routes = new Hono<RouteEnvironment>();

  routes.get('/last-shutdown', async (c) => {
    const uncleanShutdown = await startOrJoinRead(host, () => readUncleanShutdown(host));
    return c.json({ uncleanShutdown } satisfies LastShutdown);
  });

  return routes;
}
