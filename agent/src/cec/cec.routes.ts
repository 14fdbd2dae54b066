import {
  cecKeyRequestSchema,
  cecPowerRequestSchema,
  createCallDeduplicator,
  type CecPower,
  type CecStatus,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { createBoundedQueue } from '../http/boundedQueue';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { findCecAdapter } from './cecAdapters';
import { CecController } from './cecController';

// A key occupies the bus for about 150 ms, so a longer queue would act seconds after the tap.
const MAX_PENDING_COMMANDS = 8;

export function createCecRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const controller = new CecController(host);
  const enqueueCommand = createBoundedQueue('HDMI-CEC commands', MAX_PENDING_COMMANDS);
  const startOrJoinRead = createCallDeduplicator<'power', CecPower>();
  const routes = new Hono<RouteEnvironment>();

  routes.get('/cec', async (c) => {
    const { state } = await findCecAdapter(host);
    return c.json({ adapter: state } satisfies CecStatus);
  });

  routes.get('/cec/power', async (c) =>
    c.json({ power: await startOrJoinRead('power', () => controller.readPower()) }),
  );

  routes.post('/cec/power', async (c) => {
    const { isOn } = await parseRequestBody(c.req, cecPowerRequestSchema);
    const isDelivered = await enqueueCommand(() => controller.setPower(isOn, c.var.device));
    return c.json({ isDelivered });
  });

  routes.post('/cec/active-source', async (c) => {
    const isDelivered = await enqueueCommand(() => controller.announceActiveSource(c.var.device));
    return c.json({ isDelivered });
  });

  routes.post('/cec/key', async (c) => {
    const { key } = await parseRequestBody(c.req, cecKeyRequestSchema);
    const isDelivered = await enqueueCommand(() => controller.pressKey(key, c.var.device));
    return c.json({ isDelivered });
  });

  return routes;
}
