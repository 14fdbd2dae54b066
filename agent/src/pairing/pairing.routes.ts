import {
  finishPairingRequestSchema,
  startPairingRequestSchema,
  type ShowPinResponse,
} from '@armrest/shared';
import { Hono } from 'hono';
import { parseRequestBody } from '../http/parseRequest';
import type { InvitationService } from './invitation.service';
import type { PairingService } from './pairing.service';
import type { PinScreen } from './pinScreen';

/** The only routes that need no token. */
export function createPairingRoutes(
  pairing: PairingService,
  invitations: InvitationService,
  pinScreen: PinScreen,
): Hono {
  const routes = new Hono();
  routes.post('/pairing/pin', async (c) => {
    const session = pairing.requestPin();
    const display = await pinScreen.showPin(session);
    const { expiresAt } = session.pairingCode;
    return c.json({ expiresAt, ...display } satisfies ShowPinResponse);
  });
  routes.post('/pairing/start', async (c) => {
    const { publicShare, invitationId } = await parseRequestBody(c.req, startPairingRequestSchema);
    if (invitationId) return c.json(invitations.startGuestPairing(invitationId, publicShare));
    return c.json(pairing.startPairing(publicShare));
  });
  routes.post('/pairing/finish', async (c) => {
    const { invitationId, ...request } = await parseRequestBody(c.req, finishPairingRequestSchema);
    if (invitationId) return c.json(invitations.finishGuestPairing(invitationId, request));
    return c.json(pairing.finishPairing(request));
  });
  return routes;
}
