import { Hono } from 'hono';
import type { RouteEnvironment } from '../http/http.types';

export function createLaunchersRoutes(): Hono<RouteEnvironment> {
  return new Hono<RouteEnvironment>();
}
