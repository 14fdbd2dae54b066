import { MAX_WATCHED_UNITS, scopedUnitSchema } from '@armrest/shared';
import { Hono } from 'hono';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import { createTelemetryReader } from './telemetryReader';

const watchedUnitsSchema = z.array(scopedUnitSchema).max(MAX_WATCHED_UNITS).default([]);

export function createTelemetryRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const readTelemetry = createTelemetryReader(context);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/telemetry', async (c) => {
    const scopedUnits = parseRequestValue('unit', c.req.queries('unit'), watchedUnitsSchema);
    return c.json(await readTelemetry(scopedUnits));
  });

  return routes;
}
