import { logQuerySchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import { readLogPage } from './journal';

// Bounds the journalctl processes that repeated refreshes can start while the disk is unresponsive.
const MAX_CONCURRENT_READS = 8;
const RETRY_AFTER_S = 2;

export function createLogsRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  let activeReadCount = 0;
  const routes = new Hono<RouteEnvironment>();

  routes.get('/logs', async (c) => {
    const query = parseRequestValue('query', c.req.query(), logQuerySchema);
    if (activeReadCount >= MAX_CONCURRENT_READS) {
      const message = `Too many log reads are in progress: activeReadCount=${activeReadCount}`;
      throw new ApiError('rate_limited', message, RETRY_AFTER_S);
    }
    activeReadCount++;
    try {
      return c.json(await readLogPage(host, query));
    } finally {
      activeReadCount--;
    }
  });

  return routes;
}
