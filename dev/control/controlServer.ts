import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { WebSocketServer } from 'ws';
import { serveBridgeConnection } from '../preview/bridgeServer';
import type { SimulatedHome } from '../simulatedHome';
import { buildBoxSection } from './boxSection';
import { buildCecSection } from './cecSection';
import type { ControlSection } from './control.types';
import { renderControlPage } from './controlPage';
import { buildPhoneSection } from './phoneSection';
import { buildTvSections } from './tvSections';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

interface ControlServer {
  port: number;
  stopServer: () => void;
}

function buildSections(home: SimulatedHome): ControlSection[] {
  return [
    buildBoxSection(home.pc),
    buildBoxSection(home.handheld),
    buildPhoneSection(home),
    ...buildTvSections(home),
    buildCecSection(home.handheld),
  ];
}

function createControlApp(home: SimulatedHome, previewPort: number): Hono {
  const app = new Hono();
  // A DNS-rebinding page reaches this port under its own host name.
  app.use(async (context, next) => {
    const { hostname } = new URL(context.req.url);
    if (LOOPBACK_HOSTNAMES.includes(hostname)) return next();
    return context.text(`Host is not loopback: hostname=${hostname}`, 403);
  });
  app.use(csrf());
  app.get('/', (context) => context.html(renderControlPage(buildSections(home), previewPort)));
  app.post('/', async (context) => {
    const form = await context.req.parseBody();
    const section = buildSections(home).find(({ title }) => title === form.title);
    await section?.controls.find(({ label }) => label === form.label)?.runControl();
    return context.redirect('/', 303);
  });
  return app;
}

/** Serves the control page and the preview's socket bridge on loopback. */
export async function startControlServer(
  home: SimulatedHome,
  { controlPort, previewPort }: { controlPort: number; previewPort: number },
): Promise<ControlServer> {
  const handleRequest = getRequestListener(createControlApp(home, previewPort).fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(controlPort, '127.0.0.1'), 'listening');

  const previewOrigins = LOOPBACK_HOSTNAMES.map((hostname) => `http://${hostname}:${previewPort}`);
  const bridge = new WebSocketServer({
    server,
    path: '/bridge',
    verifyClient: ({ origin }: { origin: string }) => previewOrigins.includes(origin),
  });
  bridge.on('connection', (webSocket) => serveBridgeConnection(webSocket, home));

  return {
    port: (server.address() as AddressInfo).port,
    stopServer() {
      for (const webSocket of bridge.clients) webSocket.terminate();
      server.close().closeAllConnections();
    },
  };
}
