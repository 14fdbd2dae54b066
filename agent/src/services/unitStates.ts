import { splitScopedUnit, type UnitScope, type UnitState } from '@armrest/shared';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseUnitProperties, type UnitProperties } from './parseUnitProperties';

type PropertiesByUnit = Map<string, UnitProperties>;
type PendingQueries = Partial<Record<UnitScope, Promise<PropertiesByUnit>>>;

const pendingQueriesByHost = new WeakMap<LinuxHost, PendingQueries>();

/** Resolves in the order of `scopedUnits`, with at most one `systemctl` call per scope. */
export async function readUnitProperties(
  host: LinuxHost,
  scopedUnits: readonly string[],
): Promise<UnitProperties[]> {
  const [systemUnits, userUnits] = await Promise.all([
    queryScope(host, 'system', scopedUnits),
    queryScope(host, 'user', scopedUnits),
  ]);
  return scopedUnits.flatMap((unit) => systemUnits.get(unit) ?? userUnits.get(unit) ?? []);
}

export async function readUnitStates(
  host: LinuxHost,
  scopedUnits: readonly string[],
): Promise<UnitState[]> {
  const units = await readUnitProperties(host, scopedUnits);
  return units.map(({ unit, isInstalled, activeState, subState }) => ({
    unit,
    activeState,
    subState: isInstalled ? subState : 'not-found',
  }));
}

/**
 * Runs one `systemctl` per scope at a time. A caller that finds one running shares its result or
 * its failure, so polls cannot accumulate processes while systemd is unresponsive.
 */
async function queryScope(
  host: LinuxHost,
  scope: UnitScope,
  scopedUnits: readonly string[],
): Promise<PropertiesByUnit> {
  const units = [...new Set(scopedUnits)].filter((unit) => splitScopedUnit(unit).scope === scope);
  if (units.length === 0) return new Map();

  const pendingQueries = pendingQueriesByHost.get(host) ?? {};
  pendingQueriesByHost.set(host, pendingQueries);
  while (pendingQueries[scope]) {
    const sharedResult = await pendingQueries[scope];
    if (units.every((unit) => sharedResult.has(unit))) return sharedResult;
  }

  const query = showUnits(host, scope, units).finally(() => {
    pendingQueries[scope] = undefined;
  });
  pendingQueries[scope] = query;
  return query;
}

async function showUnits(
  host: LinuxHost,
  scope: UnitScope,
  scopedUnits: string[],
): Promise<PropertiesByUnit> {
  const unitNames = scopedUnits.map((unit) => splitScopedUnit(unit).unitName);
  const stdout = await runCheckedCommand(host, 'showUnits', { values: { scope, unitNames } });
  const units = parseUnitProperties(stdout, scopedUnits);
  return new Map(units.map((properties) => [properties.unit, properties]));
}
