import { sleepTimerRequestSchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../../agentContext';
import type { LinuxHost } from '../../host/linuxHost.types';
import { logRequest } from '../../host/logEvent';
import { ApiError } from '../../http/apiError';
import type { RouteEnvironment } from '../../http/http.types';
import { parseRequestBody } from '../../http/parseRequest';
import { isCapabilityAuthorized, listInhibitors, readLogindCapability } from '../logind';
import { SleepScheduler } from './sleepScheduler';

/** Telemetry reports the timer. */
export function createSleepTimerRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const scheduler = new SleepScheduler(context);
  const routes = new Hono<RouteEnvironment>();

  routes.post('/sleep-timer', async (c) => {
    const request = await parseRequestBody(c.req, sleepTimerRequestSchema);
    await validateSleepSupport(host);
    await scheduler.startTimer(request, c.var.device);
    logRequest(host, c.var.device, 'Sleep timer started', request);
    return c.body(null, 204);
  });

  routes.delete('/sleep-timer', (c) => {
    scheduler.cancelTimer();
    logRequest(host, c.var.device, 'Sleep timer cancelled');
    return c.body(null, 204);
  });

  return routes;
}

/** Rejects a timer that is certain to fail, while the user can still read the error. */
async function validateSleepSupport(host: LinuxHost): Promise<void> {
  const capability = await readLogindCapability(host, 'Suspend');
  if (capability === null || isCapabilityAuthorized(capability)) return;
  if (capability === 'na') throw new ApiError('unsupported', 'Box cannot sleep: CanSuspend=na');
  // Older versions of logind report a lock as a missing permission, and a lock can end in time.
  if ((await listInhibitors(host, 'Suspend')).length > 0) return;
  throw new ApiError('permission_denied', `Sleep is not authorized: CanSuspend=${capability}`);
}
