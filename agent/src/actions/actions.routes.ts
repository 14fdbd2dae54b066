import { finished } from 'node:stream';
import {
  actionIdSchema,
  type ActionId,
  type ActionList,
  type ActionResult,
  type BoxAction,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { logError, logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import type { ActionRequest } from './action.types';
import { createActionCatalog } from './actionCatalog';
import { PowerController } from './powerController';

// `GET /v1/os` describes the rollback, so that a slow rpm-ostree cannot delay the other actions.
const LISTED_ACTION_IDS = actionIdSchema.options.filter((id) => id !== 'roll-back-os');

export function createActionsRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const powerController = new PowerController(host);
  const catalog = createActionCatalog(context, powerController);

  async function describeAction(id: ActionId): Promise<BoxAction> {
    const { danger, findUnsupportedReason } = catalog[id];
    try {
      const unsupportedReason = (await findUnsupportedReason?.()) ?? null;
      return { id, danger, isSupported: unsupportedReason === null, unsupportedReason };
    } catch (error) {
      // A support check can fail on an unhealthy box, so the action stays available for its repair.
      logError(host, 'Support check failed', { actionId: id, cause: String(error) });
      return { id, danger, isSupported: true, unsupportedReason: null };
    }
  }

  const routes = new Hono<RouteEnvironment>();

  routes.get('/actions', async (c) => {
    const actions = await Promise.all(LISTED_ACTION_IDS.map(describeAction));
    return c.json({ actions } satisfies ActionList);
  });

  routes.post('/actions/:id', async (c) => {
    const actionId = actionIdSchema.safeParse(c.req.param('id')).data;
    if (!actionId) throw new ApiError('not_found', `Unknown action: id=${c.req.param('id')}`);

    const requester = c.var.device;
    logRequest(host, requester, 'Action requested', { actionId });

    const { unsupportedReason } = await describeAction(actionId);
    if (unsupportedReason) {
      const message = `Unsupported action: id=${actionId} reason=${unsupportedReason}`;
      throw new ApiError('unsupported', message);
    }
    const request: ActionRequest = {
      requester,
      runAfterResponse: (task) => finished(c.env.outgoing, task),
    };
    const outcome = await catalog[actionId].runAction(request, c.req);
    return c.json({ outcome } satisfies ActionResult);
  });

  routes.get('/power', (c) => c.json(powerController.getStatus()));

  return routes;
}
