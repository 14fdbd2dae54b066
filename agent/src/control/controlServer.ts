import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import type { DeviceRegistry } from '../pairing/deviceRegistry';
import type { PairingService } from '../pairing/pairing.service';
import { resolveControlSocketPath } from './controlClient';

/**
 * Serves the CLI over a Unix socket that only this user can open. Resolves to the function that
 * stops it. A failure to listen is only logged: paired phones do not need the socket.
 */
export async function startControlServer(
  host: LinuxHost,
  pairing: PairingService,
  devices: DeviceRegistry,
): Promise<() => Promise<void>> {
  const app = new Hono()
    .post('/pairing', (c) => c.json(pairing.openPairing()))
    .get('/pairing/outcome', async (c) => c.json(await pairing.waitForOutcome()))
    .get('/devices', (c) => c.json(devices.listDevices()))
    .delete('/devices', (c) => c.json(devices.revokeDevice(c.req.query('id') ?? '')))
    .onError((error, c) => c.text(error.message, 500));
  const server = createAdaptorServer({ fetch: app.fetch });

  const socketPath = resolveControlSocketPath(host);
  try {
    await mkdir(dirname(socketPath), { recursive: true, mode: 0o700 });
    // An agent that was killed leaves its socket file behind.
    await rm(socketPath, { force: true });
    await once(server.listen(socketPath), 'listening');
    await chmod(socketPath, 0o600);
  } catch (error) {
    logEvent(host, 'Control socket is unavailable', { socketPath, cause: String(error) });
  }
  return () => new Promise((resolve) => server.close(() => resolve()));
}
