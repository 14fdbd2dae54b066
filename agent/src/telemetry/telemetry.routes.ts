import { MAX_WATCHED_UNITS, scopedUnitSchema } from '@armrest/shared';
import { Hono } from 'hono';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import { PollPrefetcher } from './pollPrefetcher';
import { createTelemetryReader } from './telemetryReader';

const watchedUnitsSchema = z.array(scopedUnitSchema).max(MAX_WATCHED_UNITS).default([]);

export function createTelemetryRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const readTelemetry = createTelemetryReader(context);
  const readBody = async (scopedUnits: string[]) =>
    JSON.stringify(await readTelemetry(scopedUnits));
  const prefetchersByDeviceId = new Map<string, PollPrefetcher<string>>();
  const routes = new Hono<RouteEnvironment>();

  context.events.on('stopping', () => {
    for (const prefetcher of prefetchersByDeviceId.values()) prefetcher.cancelPrefetch();
  });

  context.events.on('deviceRevoked', (deviceId) => {
    prefetchersByDeviceId.get(deviceId)?.cancelPrefetch();
    prefetchersByDeviceId.delete(deviceId);
  });

  routes.get('/telemetry', async (c) => {
    const scopedUnits = parseRequestValue('unit', c.req.queries('unit'), watchedUnitsSchema);
    const deviceId = c.get('device').id;
    const prefetcher =
      prefetchersByDeviceId.get(deviceId) ?? new PollPrefetcher(context.host, readBody);
    prefetchersByDeviceId.set(deviceId, prefetcher);
    const body = await prefetcher.answerPoll(scopedUnits, c.get('mutationCount'));
    return c.body(body, 200, { 'Content-Type': 'application/json' });
  });

  return routes;
}
