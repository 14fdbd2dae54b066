import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Hono } from 'hono';
import { createAgentContext, type AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { createErrorHandler } from '../http/errorHandler';
import type { RouteEnvironment } from '../http/http.types';

interface RouteResponse {
  status: number;
  body: unknown;
  /** Completes the write of the response, as the HTTP server does. */
  finishResponse: () => Promise<void>;
}

interface RouteClient {
  get: (path: string) => Promise<RouteResponse>;
  post: (path: string, body?: unknown) => Promise<RouteResponse>;
}

/** Calls one capability's routes without a socket, as the device `phone-1`, named `Test phone`. */
export function createRouteClient(
  createRoutes: (context: AgentContext) => Hono<RouteEnvironment>,
  host: LinuxHost,
): RouteClient {
  const app = new Hono<Pick<RouteEnvironment, 'Variables'>>()
    .onError(createErrorHandler(host))
    .use((c, next) => {
      c.set('device', { id: 'phone-1', name: 'Test phone' });
      return next();
    })
    .route('/', createRoutes(createAgentContext(host)));

  async function sendRequest(path: string, init: RequestInit): Promise<RouteResponse> {
    const outgoing = new PassThrough().resume();
    const response = await app.request(path, init, { outgoing });
    return {
      status: response.status,
      body: response.body ? await response.json() : null,
      finishResponse: () => finished(outgoing.end()),
    };
  }

  return {
    get: (path) => sendRequest(path, { method: 'GET' }),
    post: (path, body) => sendRequest(path, { method: 'POST', body: JSON.stringify(body) }),
  };
}
