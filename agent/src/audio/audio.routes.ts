import { Hono } from 'hono';
import type { RouteEnvironment } from '../http/http.types';

export function createAudioRoutes(): Hono<RouteEnvironment> {
  return new Hono<RouteEnvironment>();
}
