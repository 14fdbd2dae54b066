import type { ServiceList } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { listServices } from './serviceList';

export function createServicesRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  return new Hono<RouteEnvironment>().get('/services', async (c) =>
    c.json({ services: await listServices(host) } satisfies ServiceList),
  );
}
