import { randomBytes } from 'node:crypto';
import type { Socket } from 'node:net';
import { createAdaptorServer, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import type { LinuxHost } from '../host/linuxHost.types';
import { findClientUserId } from '../host/tcpSockets';
import { listenOnPort } from '../http/listenOnPort';
import { LOOPBACK_IP } from '../http/peerAddress';
import { renderPinPage } from './pinPage';
import type { PinSession } from './pinSession';

const PATH_BYTES = 16;
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  // No connection stays open after the PIN has closed.
  Connection: 'close',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; " +
    "connect-src 'self'; frame-ancestors 'none'",
};

/** Serves the page on loopback, at a random path, until the PIN closes. Resolves to its URL. */
export async function servePinPage(host: LinuxHost, session: PinSession): Promise<string> {
  const path = `/${randomBytes(PATH_BYTES).toString('hex')}`;
  const app = new Hono<{ Bindings: HttpBindings }>()
    .use(async (c, next) => {
      const { socket } = c.env.incoming;
      // A web page that rebinds its own name to loopback sends that name as `Host`.
      const expectedHost = `${LOOPBACK_IP}:${String(socket.localPort)}`;
      if (c.req.header('Host') !== expectedHost) return c.body(null, 403, RESPONSE_HEADERS);
      if (!session.isOpen) return c.body(null, 410, RESPONSE_HEADERS);
      if (!(await isOwnUser(host, socket))) return c.body(null, 403, RESPONSE_HEADERS);
      return next();
    })
    .get(path, (c) => {
      const page = renderPinPage(session.pairingCode.qrPayload, session.remainingMs);
      return c.html(page, 200, RESPONSE_HEADERS);
    })
    .get(`${path}/outcome`, async (c) => c.json(await session.outcome, 200, RESPONSE_HEADERS));

  const server = createAdaptorServer({ fetch: app.fetch });
  const { port } = await listenOnPort(server, LOOPBACK_IP, 0);
  void session.outcome.then(() => server.close());
  return `http://${LOOPBACK_IP}:${port}${path}`;
}

/** The random path does not stop another user of the box, who can read it in the process list. */
async function isOwnUser(host: LinuxHost, socket: Socket): Promise<boolean> {
  const { remoteAddress, remotePort, localPort } = socket;
  if (remoteAddress !== LOOPBACK_IP || !remotePort || !localPort) return false;
  return (await findClientUserId(host, remotePort, localPort)) === process.getuid?.();
}
