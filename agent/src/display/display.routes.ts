import type { DisplayStatus } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { createDiskReader } from '../telemetry/disks';
import { createGuardedReader } from '../telemetry/guardedReader';
import { readConnectors } from './connectors';
import { readDisplayManagerUnit, readGameModeUnit } from './displayUnits';
import { readSteamHealth } from './steamHealth';

export function createDisplayRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const readGuardedConnectors = createGuardedReader(() => readConnectors(host));
  const readDisks = createDiskReader(host);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/display', async (c) => {
    const [connectors, displayManager, gameModeSession, steam, { disks }] = await Promise.all([
      readGuardedConnectors(),
      readDisplayManagerUnit(host),
      readGameModeUnit(host),
      readSteamHealth(context),
      readDisks([]),
    ]);
    const [homeDisk] = disks;
    return c.json({
      connectors,
      displayManager,
      gameModeSession,
      session: readDisplaySession(context),
      steam,
      homeFreeGb: homeDisk ? homeDisk.totalGb - homeDisk.usedGb : null,
    } satisfies DisplayStatus);
  });

  return routes;
}
