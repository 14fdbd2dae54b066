import { wakeOnLanRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { broadcastMagicPacket } from './broadcastMagicPacket';
import { readWakeOnLanStatus } from './wakeOnLanStatus';

// A phone sends one request per MAC address of the sleeping box, and repeats them while it waits.
const MAX_REQUESTS_PER_WINDOW = 20;
const RATE_LIMIT_WINDOW_MS = 10_000;

export function createWakeOnLanRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  let windowStartMs = -Infinity;
  let requestCount = 0;

  function enforceRateLimit(): void {
    const nowMs = host.getTimeMs();
    if (nowMs < windowStartMs || nowMs >= windowStartMs + RATE_LIMIT_WINDOW_MS) {
      windowStartMs = nowMs;
      requestCount = 0;
    }
    requestCount += 1;
    if (requestCount <= MAX_REQUESTS_PER_WINDOW) return;
    throw new ApiError(
      'rate_limited',
      `Too many Wake-on-LAN requests: limit=${MAX_REQUESTS_PER_WINDOW} windowMs=${RATE_LIMIT_WINDOW_MS}`,
      Math.ceil((windowStartMs + RATE_LIMIT_WINDOW_MS - nowMs) / 1000),
    );
  }
  const routes = new Hono<RouteEnvironment>();

  routes.get('/wake-on-lan', async (c) => c.json(await readWakeOnLanStatus(host)));

  routes.post('/wake-on-lan', async (c) => {
    const { macAddress } = await parseRequestBody(c.req, wakeOnLanRequestSchema);
    enforceRateLimit();
    logRequest(host, c.var.device, 'Sending magic packet', { macAddress });
    await broadcastMagicPacket(host, macAddress);
    return c.body(null, 204);
  });

  return routes;
}
