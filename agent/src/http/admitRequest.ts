import { setImmediate, setTimeout } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import type { DeviceRegistry } from '../pairing/deviceRegistry';
import { ApiError } from './apiError';
import { findRequestingDevice } from './bearerToken';
import type { ConnectionTable } from './connectionTable';
import type { RouteEnvironment } from './http.types';
import { createRequestQueue } from './requestQueue';

const ANONYMOUS_REQUEST_INTERVAL_MS = 5;

/**
 * Keeps a flood of requests from delaying controller input. Requests with a valid token start one
 * per event loop turn, and the others `ANONYMOUS_REQUEST_INTERVAL_MS` apart.
 */
export function admitRequest(
  devices: DeviceRegistry,
  connections: ConnectionTable,
): MiddlewareHandler<RouteEnvironment> {
  const enqueueAuthenticated = createRequestQueue(() => setImmediate());
  const enqueueAnonymous = createRequestQueue(() => setTimeout(ANONYMOUS_REQUEST_INTERVAL_MS));

  return async (c, next) => {
    const { socket } = c.env.incoming;
    if (findRequestingDevice(devices, c.req)) {
      // Precedes the wait, during which a new connection could evict this one.
      connections.markAuthenticated(socket);
      await enqueueAuthenticated(socket);
    } else {
      await enqueueAnonymous(socket);
    }
    if (socket.destroyed) {
      throw new ApiError('invalid_request', `Connection closed in the queue: path=${c.req.path}`);
    }
    return next();
  };
}
