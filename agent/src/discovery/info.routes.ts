import type { AgentInfo } from '@armrest/shared';
import { Hono } from 'hono';
import { AGENT_VERSION } from '../agentVersion';
import type { LinuxHost } from '../host/linuxHost.types';
import type { RouteEnvironment } from '../http/http.types';
import { buildServiceName } from './agentEndpoint';
import { listLanAddresses } from '../host/lanAddresses';

export function createInfoRoutes(
  host: LinuxHost,
  fingerprint: string,
  capabilities: string[],
): Hono<RouteEnvironment> {
  const routes = new Hono<RouteEnvironment>();
  routes.get('/info', (c) =>
    c.json({
      hostname: host.hostname,
      serviceName: buildServiceName(host.hostname, fingerprint),
      agentVersion: AGENT_VERSION,
      capabilities,
      macAddresses: [...new Set(listLanAddresses(host).map(({ macAddress }) => macAddress))],
    } satisfies AgentInfo),
  );
  return routes;
}
