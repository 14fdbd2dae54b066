import { invitationRequestSchema, type Phone } from '@armrest/shared';
import { Hono } from 'hono';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import type { DeviceRegistry } from './deviceRegistry';
import type { InvitationService } from './invitation.service';

export function createPhonesRoutes(
  devices: DeviceRegistry,
  invitations: InvitationService,
): Hono<RouteEnvironment> {
  const routes = new Hono<RouteEnvironment>();
  routes.delete('/pairing', (c) => {
    devices.revokeDevice(c.var.device.id);
    return c.body(null, 204);
  });
  routes.get('/phones', (c) => {
    const phones: Phone[] = devices
      .listDevices()
      .map((device) => ({ ...device, isCaller: device.id === c.var.device.id }));
    return c.json({ phones });
  });
  routes.delete('/phones/:id', (c) => {
    const { isSaved } = devices.revokeDevice(c.req.param('id'));
    return c.json({ isSaved });
  });
  routes.post('/invitation', async (c) => {
    const { access } = await parseRequestBody(c.req, invitationRequestSchema);
    return c.json(invitations.createInvitation(c.var.device, access));
  });
  routes.get('/invitation', async (c) => c.json(await invitations.readStatus(c.var.device.id)));
  return routes;
}
