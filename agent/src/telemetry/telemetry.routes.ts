import { Hono } from 'hono';
import type { RouteEnvironment } from '../http/http.types';

export function createTelemetryRoutes(): Hono<RouteEnvironment> {
  return new Hono<RouteEnvironment>();
}
