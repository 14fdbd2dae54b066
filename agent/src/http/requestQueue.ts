import type { Socket } from 'node:net';

/** Resolves when the request on `socket` may run. */
type RequestQueue = (socket: Pick<Socket, 'destroyed'>) => Promise<void>;

/**
 * Admits requests in order, with `waitForInterval` between two of them. The request of a closed
 * socket delays no other, so the connection and pipelining limits bound the wait.
 */
export function createRequestQueue(waitForInterval: () => Promise<void>): RequestQueue {
  let nextAdmission = Promise.resolve();

  return (socket) => {
    // The runtime parses the rest of a read after the pipelining guard has closed the socket.
    if (socket.destroyed) return Promise.resolve();
    const admission = nextAdmission;
    nextAdmission = admission.then(() => (socket.destroyed ? undefined : waitForInterval()));
    return admission;
  };
}
