import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createServer, type ServerOptions } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import { WebSocketServer } from 'ws';
import type { LinuxHost } from '../host/linuxHost.types';
import type { TlsIdentity } from '../state/tlsIdentity';
import type { ConnectionTable } from './connectionTable';
import type { RouteEnvironment } from './http.types';
import { listenOnPort } from './listenOnPort';
import { isLanPeer } from './peerAddress';
import { createPipeliningGuard } from './pipeliningGuard';

// The input channel refuses a message above 16 KiB and stays open. Above this size it is closed.
const MAX_WEBSOCKET_PAYLOAD_BYTES = 64 * 1024;

const SERVER_OPTIONS = {
  // The app's TLS library stops at 1.2 on iOS.
  minVersion: 'TLSv1.2',
  noDelay: true,
  handshakeTimeout: 10_000,
  // The server checks `headersTimeout` and `requestTimeout` every 30 s.
  headersTimeout: 20_000,
  requestTimeout: 30_000,
  // The app polls at least every 10 s, and reuses its connection.
  keepAliveTimeout: 60_000,
} satisfies ServerOptions;

export interface ListenOptions {
  bindAddress: string;
  /** 0 asks for an ephemeral port. */
  port: number;
}

interface HttpsServerOptions extends ListenOptions {
  app: Hono<RouteEnvironment>;
  tlsIdentity: TlsIdentity;
  connections: ConnectionTable;
}

interface HttpsServer {
  boundAddress: AddressInfo;
  stopServer: () => Promise<void>;
}

export async function startHttpsServer(
  host: LinuxHost,
  { app, tlsIdentity, connections, bindAddress, port }: HttpsServerOptions,
): Promise<HttpsServer> {
  const server = createAdaptorServer({
    fetch: app.fetch,
    createServer,
    serverOptions: {
      ...SERVER_OPTIONS,
      key: tlsIdentity.privateKey,
      cert: tlsIdentity.certificate,
    },
    websocket: {
      server: new WebSocketServer({ noServer: true, maxPayload: MAX_WEBSOCKET_PAYLOAD_BYTES }),
    },
  });
  server.on('connection', (socket: Socket) => {
    const { remoteAddress } = socket;
    if (remoteAddress && isLanPeer(host, remoteAddress)) connections.addConnection(socket);
    else socket.destroy();
  });
  server.prependListener('request', createPipeliningGuard());
  // The runtime's own response to an unknown `Expect` header would bypass the pipelining guard.
  server.on('checkExpectation', ({ socket }: IncomingMessage) => socket.destroy());

  return {
    boundAddress: await listenOnPort(server, bindAddress, port),
    async stopServer() {
      const closed = once(server, 'close');
      server.close();
      connections.destroyConnections();
      await closed;
    },
  };
}
