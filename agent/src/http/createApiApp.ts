import type { PhoneAccess } from '@armrest/shared';
import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from './apiError';
import type { ConnectionTable } from './connectionTable';
import { createErrorHandler } from './errorHandler';
import type { Requester, RouteEnvironment } from './http.types';

const BASE_PATH = '/v1';
const MAX_BODY_BYTES = 64 * 1024;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;
/** A guest can open the input channel and leave. Every other route is refused. */
const GUEST_ROUTES = new Set(['GET /v1/input', 'DELETE /v1/pairing']);

type Middleware = MiddlewareHandler<RouteEnvironment>;

interface ApiAppOptions {
  findDevice: (token: string) => (Requester & { access: PhoneAccess }) | undefined;
  connections: ConnectionTable;
  publicRoutes: Hono;
  authenticatedRoutes: Hono<RouteEnvironment>[];
}

export function createApiApp(host: LinuxHost, options: ApiAppOptions): Hono<RouteEnvironment> {
  const app = new Hono<RouteEnvironment>();
  app.onError(createErrorHandler(host));
  app.notFound(({ req: { method, path } }) => {
    throw new ApiError('not_found', `No such route: method=${method} path=${path}`);
  });

  // Handlers run in the order of registration, so each route after `requireToken` needs a token.
  app.use(limitBodySize());
  app.route(BASE_PATH, options.publicRoutes);
  app.use(requireToken(options));
  for (const routes of options.authenticatedRoutes) app.route(BASE_PATH, routes);
  return app;
}

function limitBodySize(): Middleware {
  const enforceLimit = bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError() {
      throw new ApiError('payload_too_large', `Body is too large: maxBytes=${MAX_BODY_BYTES}`);
    },
  });
  // `bodyLimit` builds a full `Request`, which would slow each poll. No route reads a GET's body.
  return (c, next) => (c.req.method === 'GET' ? next() : enforceLimit(c, next));
}

function requireToken({ findDevice, connections }: ApiAppOptions): Middleware {
  return (c, next) => {
    const token = BEARER_PATTERN.exec(c.req.header('Authorization') ?? '')?.[1];
    const device = token && findDevice(token);
    if (!device) throw new ApiError('unauthorized', 'Bearer token is missing, unknown or revoked');

    const { id, name, access } = device;
    const route = `${c.req.method} ${c.req.path}`;
    if (access !== 'full' && !GUEST_ROUTES.has(route)) {
      throw new ApiError('not_allowed', `Route is not allowed for a guest: route=${route}`);
    }

    connections.markAuthenticated(c.env.incoming.socket);
    c.set('device', { id, name });
    c.set('access', access);
    return next();
  };
}
