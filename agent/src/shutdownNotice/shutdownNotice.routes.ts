import type { ShutdownNotice } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { ShutdownMonitor } from './shutdownMonitor';

/** A long poll, because the network can be down before the next telemetry poll arrives. */
export function createShutdownNoticeRoutes({ host, events }: AgentContext): Hono<RouteEnvironment> {
  const monitor = new ShutdownMonitor(host);
  events.once('stopping', () => monitor.stopMonitor());
  const routes = new Hono<RouteEnvironment>();

  routes.get('/shutdown-notice', async (c) =>
    c.json({ actionId: await monitor.waitForShutdown() } satisfies ShutdownNotice),
  );

  return routes;
}
