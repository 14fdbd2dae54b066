import { finished } from 'node:stream';
import {
  AGENT_UNIT,
  createCallDeduplicator,
  restartServiceRequestSchema,
  type ActionResult,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { runCheckedCommand } from '../commands/runCommand';
import { logError } from '../host/logEvent';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { readRestartableUnit, restartService } from './restartService';

export function createServiceRestartRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const startOrJoinRestart = createCallDeduplicator<string>();
  const routes = new Hono<RouteEnvironment>();

  routes.post('/services/restart', async (c) => {
    const { unit } = await parseRequestBody(c.req, restartServiceRequestSchema);
    const requester = c.var.device;
    const properties = await readRestartableUnit(host, unit);
    const { resolvedUnit } = properties;

    if (resolvedUnit !== AGENT_UNIT) {
      await startOrJoinRestart(resolvedUnit, () => restartService(host, properties, requester));
      return c.json({ outcome: 'completed' } satisfies ActionResult);
    }
    // This restart ends the process, so the response is sent first.
    finished(c.env.outgoing, () => {
      runCheckedCommand(host, 'queueAgentRestart', { requester }).catch((error: unknown) => {
        logError(host, 'Accepted restart failed', { unit, cause: String(error) });
      });
    });
    return c.json({ outcome: 'accepted' } satisfies ActionResult);
  });

  return routes;
}
