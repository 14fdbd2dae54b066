import type { RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers';

const MAX_PIPELINED_REQUESTS = 8;

/**
 * Returns a request listener that closes a connection with too many requests in progress. The
 * runtime serves all the requests of one read before any other socket, so thousands in one write
 * would block controller input for seconds. The app never pipelines.
 */
export function createPipeliningGuard(): RequestListener {
  const requestCounts = new WeakMap<Socket, number>();

  function addToRequestCount(socket: Socket, increment: number): number {
    const requestCount = (requestCounts.get(socket) ?? 0) + increment;
    requestCounts.set(socket, requestCount);
    return requestCount;
  }

  return ({ socket }, response) => {
    if (addToRequestCount(socket, 1) > MAX_PIPELINED_REQUESTS) socket.destroy();
    // A request counts until the end of the event loop turn in which its response was sent.
    response.once('close', () => setImmediate(addToRequestCount, socket, -1));
  };
}
