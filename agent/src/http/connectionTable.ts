import type { Socket } from 'node:net';

const MAX_CONNECTIONS = 128;
// Includes the TLS handshake.
const FIRST_REQUEST_TIMEOUT_MS = 20_000;
// From one request's headers to the next one's: 60 s for an action, 60 s idle and 10 s for headers.
const NEXT_REQUEST_TIMEOUT_MS = 130_000;

interface Connection {
  socket: Socket;
  peerAddress: string | undefined;
  isAuthenticated: boolean;
  requestTimer: NodeJS.Timeout;
}

/**
 * The open connections. At the limit a new one evicts another, since refusing it would let one
 * device that holds every connection lock the paired phones out. A connection whose next request
 * is overdue is closed.
 */
export class ConnectionTable {
  /** Oldest first. */
  private readonly connections = new Map<string, Connection>();

  addConnection(socket: Socket): void {
    if (this.connections.size >= MAX_CONNECTIONS) this.evictConnection();
    const key = getConnectionKey(socket);
    const connection = {
      socket,
      peerAddress: socket.remoteAddress,
      isAuthenticated: false,
      requestTimer: setTimeout(() => socket.destroy(), FIRST_REQUEST_TIMEOUT_MS).unref(),
    };
    this.connections.set(key, connection);
    socket.once('close', () => {
      clearTimeout(connection.requestTimer);
      // The peer can reuse its port before this event is delivered.
      if (this.connections.get(key) === connection) this.connections.delete(key);
    });
  }

  markAuthenticated(socket: Socket): void {
    const connection = this.connections.get(getConnectionKey(socket));
    if (connection) connection.isAuthenticated = true;
  }

  restartRequestTimer(socket: Socket): void {
    const connection = this.connections.get(getConnectionKey(socket));
    if (!connection) return;
    clearTimeout(connection.requestTimer);
    connection.requestTimer = setTimeout(() => socket.destroy(), NEXT_REQUEST_TIMEOUT_MS).unref();
  }

  cancelRequestTimer(socket: Socket): void {
    clearTimeout(this.connections.get(getConnectionKey(socket))?.requestTimer);
  }

  destroyConnections(): void {
    for (const { socket } of this.connections.values()) socket.destroy();
  }

  /** Evicts the oldest connection of the address with the most, sparing authenticated ones. */
  private evictConnection(): void {
    const entries = [...this.connections];
    const anonymousEntries = entries.filter(([, { isAuthenticated }]) => !isAuthenticated);
    const candidates = anonymousEntries.length > 0 ? anonymousEntries : entries;

    const countsByAddress = new Map<string | undefined, number>();
    for (const [, { peerAddress }] of candidates) {
      countsByAddress.set(peerAddress, (countsByAddress.get(peerAddress) ?? 0) + 1);
    }
    const maxCount = Math.max(...countsByAddress.values());
    for (const [key, { socket, peerAddress }] of candidates) {
      if (countsByAddress.get(peerAddress) !== maxCount) continue;
      this.connections.delete(key);
      socket.destroy();
      return;
    }
  }
}

/** A request carries the TLS socket, which is another object than the accepted TCP socket. */
function getConnectionKey({ remoteAddress, remotePort }: Socket): string {
  return [remoteAddress, remotePort].join(' ');
}
