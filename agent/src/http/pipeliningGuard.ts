import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers';

const MAX_PIPELINED_REQUESTS = 8;

/**
 * Returns a request listener that closes a connection with too many requests in one event loop turn.
 * The runtime serves all the requests of one read before any other socket, so thousands in one
 * write would block controller input for seconds. The app never pipelines.
 */
export function createPipeliningGuard(): (request: IncomingMessage) => void {
  const requestCounts = new Map<Socket, number>();

  return ({ socket }) => {
    if (requestCounts.size === 0) setImmediate(() => requestCounts.clear());
    const requestCount = (requestCounts.get(socket) ?? 0) + 1;
    requestCounts.set(socket, requestCount);
    if (requestCount > MAX_PIPELINED_REQUESTS) socket.destroy();
  };
}
