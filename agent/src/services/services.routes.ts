import { createCallDeduplicator, type ServiceList, type ServiceSummary } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import type { RouteEnvironment } from '../http/http.types';
import { listServices } from './serviceList';

export function createServicesRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const startOrJoinListing = createCallDeduplicator<LinuxHost, ServiceSummary[]>();
  const routes = new Hono<RouteEnvironment>();

  routes.get('/services', async (c) => {
    // Concurrent requests share one listing, so retries add no process while systemd is hung.
    const services = await startOrJoinListing(host, () => listServices(host));
    return c.json({ services } satisfies ServiceList);
  });

  return routes;
}
