import { openLinkRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody, parseRequestValue } from '../http/parseRequest';
import { openWebPage } from '../steam/openWebPage';

// Percent-encodes quotes, control characters and non-ASCII text, as a browser would.
const normalizedUrlSchema = z.url({ normalize: true });

export function createLinksRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const routes = new Hono<RouteEnvironment>();

  routes.post('/links/open', async (c) => {
    const body = await parseRequestBody(c.req, openLinkRequestSchema);
    const url = parseRequestValue('url', body.url, normalizedUrlSchema);
    // A link can hold a sign-in token, so it stays out of the log.
    await openWebPage(context, url, { requester: c.var.device, secret: url });
    return c.body(null, 204);
  });

  return routes;
}
