import {
  AGENT_UNIT,
  scopedUnitSchema,
  splitScopedUnit,
  type ServiceSummary,
  type UnitScope,
} from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { readUnitProperties } from './unitStates';
import { DISPLAY_MANAGER_UNIT, isGameModeUnit, isRelevantUnit } from './wellKnownUnits';

type ListedUnit = Omit<ServiceSummary, 'isRelevant' | 'isWatchedByDefault'>;

const loadedUnitsSchema = z.array(
  z.object({
    unit: z.string(),
    load: z.string(),
    active: z.string(),
    sub: z.string(),
    description: z.string(),
  }),
);
const unitFilesSchema = z.array(z.object({ unit_file: z.string(), state: z.string() }));

export async function listServices(host: LinuxHost): Promise<ServiceSummary[]> {
  const [systemUnits, userUnits, [displayManager]] = await Promise.all([
    listScopeUnits(host, 'system'),
    listScopeUnits(host, 'user'),
    readUnitProperties(host, [DISPLAY_MANAGER_UNIT]),
  ]);
  const services = [...systemUnits, ...userUnits].map((listedUnit) => {
    const { unit } = listedUnit;
    const isWatchedByDefault =
      unit === displayManager?.resolvedUnit || unit === AGENT_UNIT || isGameModeUnit(unit);
    const isRelevant = isWatchedByDefault || isRelevantUnit(unit);
    return { ...listedUnit, isRelevant, isWatchedByDefault };
  });
  return services.sort(compareServices);
}

async function listScopeUnits(host: LinuxHost, scope: UnitScope): Promise<ListedUnit[]> {
  const [loadedOutput, unitFiles] = await Promise.all([
    runCheckedCommand(host, 'listLoadedUnits', { values: { scope } }),
    listUnitFiles(host, scope),
  ]);
  const units = new Map<string, ListedUnit>();
  for (const file of unitFiles) {
    // The journal stores entries under a unit's own name, so the log of an alias is always empty.
    if (file.state === 'alias' || file.state === 'masked') continue;
    const unit = `${scope}/${file.unit_file}`;
    units.set(unit, { unit, description: '', activeState: 'inactive', subState: 'dead' });
  }
  for (const row of parseJsonOutput('systemctl', loadedOutput, loadedUnitsSchema)) {
    // systemd also lists units that are not installed but that another unit refers to.
    if (row.load === 'not-found' && row.active === 'inactive') continue;
    const unit = `${scope}/${row.unit}`;
    const { description, active: activeState, sub: subState } = row;
    units.set(unit, { unit, description, activeState, subState });
  }
  return [...units.values()].filter(({ unit }) => scopedUnitSchema.safeParse(unit).success);
}

/** Resolves to an empty array on failure, because unit files add only the unloaded units. */
async function listUnitFiles(
  host: LinuxHost,
  scope: UnitScope,
): Promise<z.infer<typeof unitFilesSchema>> {
  const values = { scope, root: scope === 'system' ? '/' : [] };
  try {
    const output = await runCheckedCommand(host, 'listUnitFiles', { values });
    return parseJsonOutput('systemctl', output, unitFilesSchema);
  } catch (error) {
    logEvent(host, 'Unit files are not listed', { scope, cause: String(error) });
    return [];
  }
}

function compareServices(first: ServiceSummary, second: ServiceSummary): number {
  return (
    getSortRank(first) - getSortRank(second) ||
    splitScopedUnit(first.unit).unitName.localeCompare(splitScopedUnit(second.unit).unitName)
  );
}

function getSortRank({ activeState, isWatchedByDefault, isRelevant }: ServiceSummary): number {
  if (activeState === 'failed') return 0;
  if (isWatchedByDefault) return 1;
  return isRelevant ? 2 : 3;
}
