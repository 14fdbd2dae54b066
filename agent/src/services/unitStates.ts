import {
  createCallDeduplicator,
  splitScopedUnit,
  type UnitScope,
  type UnitState,
} from '@armrest/shared';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseUnitProperties, type UnitProperties } from './parseUnitProperties';

type PropertiesByUnit = Map<string, UnitProperties>;

const startOrJoinQuery = createCallDeduplicator<string, PropertiesByUnit>();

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
 * A caller joins a running `systemctl` for the same units, so repeated requests do not accumulate
 * processes while systemd is unresponsive.
 */
async function queryScope(
  host: LinuxHost,
  scope: UnitScope,
  scopedUnits: readonly string[],
): Promise<PropertiesByUnit> {
  const units = [...new Set(scopedUnits)].filter((unit) => splitScopedUnit(unit).scope === scope);
  if (units.length === 0) return new Map();

  const queryKey = [host.rootDirectory, ...units].join('\0');
  return startOrJoinQuery(queryKey, () => showUnits(host, scope, units));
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
