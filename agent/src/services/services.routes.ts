import type { ServiceList, ServiceSummary } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { listServices } from './serviceList';

export function createServicesRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  let pendingListing: Promise<ServiceSummary[]> | null = null;
  const routes = new Hono<RouteEnvironment>();

  routes.get('/services', async (c) => {
    // Concurrent requests share one listing, so retries add no process while systemd is hung.
    pendingListing ??= listServices(host).finally(() => {
      pendingListing = null;
    });
    return c.json({ services: await pendingListing } satisfies ServiceList);
  });

  return routes;
}
