import {
  createCallDeduplicator,
  type BoxAction,
  type LastRollback,
  type OsStatus,
  type RollbackResult,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../../agentContext';
import type { LinuxHost } from '../../host/linuxHost.types';
import type { RouteEnvironment } from '../../http/http.types';
import { readBootId } from '../../telemetry/currentBoot';
import { readOsRelease } from '../../telemetry/osRelease';
import { readLastUpdate, readOsHistory } from './osHistory';
import type { InstalledVersions } from './rollback.types';
import { findRollbackBackend } from './rollBackOs';
import { trackBootedVersion } from './trackBootedVersion';

export function createOsRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const startOrJoinRead = createCallDeduplicator<LinuxHost, OsStatus>();
  const routes = new Hono<RouteEnvironment>();
  if (findRollbackBackend(host)) trackBootedVersion(context);

  routes.get('/os', async (c) => c.json(await startOrJoinRead(host, () => readOsStatus(host))));

  routes.get('/os/last-rollback', async (c) =>
    c.json({ result: await readRollbackResult(host) } satisfies LastRollback),
  );

  return routes;
}

async function readOsStatus(host: LinuxHost): Promise<OsStatus> {
  const { name, version } = readOsRelease(host);
  const versions = await findRollbackBackend(host)?.readVersions();
  const update = readLastUpdate(host);
  const isUnverified = update?.replaced.hasSessionWorked && !update.booted.hasSessionWorked;
  return {
    name,
    bootedVersion: versions?.booted.version ?? version,
    rollbackAction: versions ? describeRollbackAction(name, versions) : null,
    unverifiedUpdateAt: isUnverified ? update.booted.firstBootedAt : null,
  };
}

function describeRollbackAction(osName: string, versions: InstalledVersions): BoxAction | null {
  const { booted, previous, isPreviousSelected, isUpdateStaged, losesPermissions } = versions;
  if (!previous) return null;
  return {
    id: 'roll-back-os',
    danger: 'destructive',
    isSupported: !isUpdateStaged,
    unsupportedReason: isUpdateStaged ? 'update_staged' : null,
    versionChange: {
      osName,
      bootedVersion: booted.version,
      targetId: previous.id,
      targetVersion: previous.version,
      losesPermissions,
      isTargetSelected: isPreviousSelected,
    },
  };
}

async function readRollbackResult(host: LinuxHost): Promise<RollbackResult | null> {
  const backend = findRollbackBackend(host);
  const request = readOsHistory(host)?.rollbackRequest;
  if (!backend || !request?.nextBootId || request.nextBootId !== readBootId(host)) return null;

  const { booted } = await backend.readVersions();
  return {
    hasSucceeded: booted.id === request.targetId,
    osName: readOsRelease(host).name,
    bootedVersion: booted.version,
    targetVersion: request.targetVersion,
    sourceVersion: request.sourceVersion,
  };
}
