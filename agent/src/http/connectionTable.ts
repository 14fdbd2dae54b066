import type { Socket } from 'node:net';

const MAX_CONNECTIONS = 128;

interface Connection {
  socket: Socket;
  peerAddress: string | undefined;
  isAuthenticated: boolean;
}

/**
 * The open connections. At the limit a new one evicts another, since refusing it would let one
 * device that holds every connection lock the paired phones out.
 */
export class ConnectionTable {
  /** Oldest first. */
  private readonly connections = new Map<string, Connection>();

  addConnection(socket: Socket): void {
    if (this.connections.size >= MAX_CONNECTIONS) this.evictConnection();
    const key = getConnectionKey(socket);
    this.connections.set(key, {
      socket,
      peerAddress: socket.remoteAddress,
      isAuthenticated: false,
    });
    socket.once('close', () => {
      // The peer can reuse its port before this event is delivered.
      if (this.connections.get(key)?.socket === socket) this.connections.delete(key);
    });
  }

  markAuthenticated(socket: Socket): void {
    const connection = this.connections.get(getConnectionKey(socket));
    if (connection) connection.isAuthenticated = true;
  }

  destroyConnections(): void {
    for (const { socket } of this.connections.values()) socket.destroy();
  }

  /**
   * Evicts the oldest connection of the peer address that has the most connections. Authenticated
   * connections are candidates only when no anonymous connection exists.
   */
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
