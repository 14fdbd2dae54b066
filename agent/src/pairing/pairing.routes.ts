import {
  finishPairingRequestSchema,
  startPairingRequestSchema,
  type ShowPinResponse,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import type { DeviceRegistry } from './deviceRegistry';
import type { PairingService } from './pairing.service';
import type { PinScreen } from './pinScreen';

/** The only routes that need no token. */
export function createPairingRoutes(pairing: PairingService, pinScreen: PinScreen): Hono {
  const routes = new Hono();
  routes.post('/pairing/pin', async (c) => {
    const session = pairing.requestPin();
    const display = await pinScreen.showPin(session);
    const { expiresAt } = session.pairingCode;
    return c.json({ expiresAt, ...display } satisfies ShowPinResponse);
  });
  routes.post('/pairing/start', async (c) => {
    const { publicShare } = await parseRequestBody(c.req, startPairingRequestSchema);
    return c.json(pairing.startPairing(publicShare));
  });
  routes.post('/pairing/finish', async (c) => {
    const request = await parseRequestBody(c.req, finishPairingRequestSchema);
    return c.json(pairing.finishPairing(request));
  });
  return routes;
}

export function createRevocationRoutes(devices: DeviceRegistry): Hono<RouteEnvironment> {
  const routes = new Hono<RouteEnvironment>();
  routes.delete('/pairing', (c) => {
    devices.revokeDevice(c.get('device').id);
    return c.body(null, 204);
  });
  return routes;
}
