import { channelQuerySchema } from '@armrest/shared';
import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import type { WebSocket } from 'ws';
import type { AgentContext } from '../agentContext';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import { checkGuestPayload } from './guestMessages';
import type { PhoneChannel } from './phoneChannel';
import { MAX_PLAYER_COUNT } from './playerNumbers';
import { PlayerRegistry } from './playerRegistry';

export function createInputRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const registry = new PlayerRegistry(context);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/input', (c) => {
    const query = parseRequestValue('query', c.req.query(), channelQuerySchema);
    if (c.req.header('Upgrade')?.toLowerCase() !== 'websocket') {
      throw new ApiError('invalid_request', 'Missing header: Upgrade=websocket');
    }
    const deviceId = c.var.device.id;
    const { access } = c.var;
    if (!registry.canOpenChannel(deviceId, access)) {
      throw new ApiError(
        'rate_limited',
        `Too many input channels: access=${access} maxCount=${MAX_PLAYER_COUNT}`,
      );
    }

    let channel: PhoneChannel | null = null;
    return upgradeWebSocket(c, {
      onOpen: (_event, { raw }) => {
        channel = registry.openChannel(deviceId, access, raw as WebSocket, query);
      },
      onMessage: ({ data }) => {
        const refusal = access === 'full' ? null : checkGuestPayload(data);
        if (refusal) channel?.sendEvent(refusal);
        else channel?.receivePayload(data);
      },
      // After a protocol error, `ws` waits up to 30 s for the peer before it reports the close.
      onError: () => channel?.closeChannel(),
      onClose: () => channel?.closeChannel(),
    });
  });

  return routes;
}
