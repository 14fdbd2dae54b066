import { randomBytes } from 'node:crypto';
import { createAdaptorServer, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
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
export async function servePinPage(session: PinSession): Promise<string> {
  const path = `/${randomBytes(PATH_BYTES).toString('hex')}`;
  const app = new Hono<{ Bindings: HttpBindings }>()
    .use(async (c, next) => {
      // A web page that rebinds its own name to loopback sends that name as `Host`.
      const expectedHost = `${LOOPBACK_IP}:${String(c.env.incoming.socket.localPort)}`;
      if (c.req.header('Host') !== expectedHost) return c.body(null, 403, RESPONSE_HEADERS);
      if (!session.isOpen) return c.body(null, 410, RESPONSE_HEADERS);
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
