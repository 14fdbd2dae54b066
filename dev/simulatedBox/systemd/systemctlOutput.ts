import { splitScopedUnit } from '@armrest/shared';
import { DISPLAY_MANAGER_UNIT, UNIT_CONDITIONS, type SimulatedUnit } from './unitCatalog';

type Units = ReadonlyMap<string, SimulatedUnit>;

const DISPLAY_MANAGER_ALIAS = 'system/display-manager.service';
const UNIT_COLUMN_WIDTH = 40;

/** The output of `systemctl show`. */
export function formatUnitProperties(units: Units, scope: string, unitNames: string[]): string {
  const blocks = unitNames.map((unitName) => {
    const requestedUnit = `${scope}/${unitName}`;
    const unit = requestedUnit === DISPLAY_MANAGER_ALIAS ? DISPLAY_MANAGER_UNIT : requestedUnit;
    const state = UNIT_CONDITIONS[units.get(unit)?.condition ?? 'stopped'];
    return [
      `Result=${state.result}\n`,
      `NRestarts=${state.restartCount}\n`,
      `Id=${splitScopedUnit(unit).unitName}\n`,
      `LoadState=${units.has(unit) ? 'loaded' : 'not-found'}\n`,
      `ActiveState=${state.activeState}\n`,
      `SubState=${state.subState}\n`,
    ].join('');
  });
  return blocks.join('\n');
}

/** The output of `systemctl list-units`. systemd unloads a stopped unit that nothing references. */
export function formatLoadedUnits(units: Units, scope: string): string {
  return listScope(units, scope)
    .filter(({ condition }) => condition !== 'stopped')
    .map(({ unitName, condition, description }) => {
      const { activeState, subState } = UNIT_CONDITIONS[condition];
      return formatRow(unitName, `loaded ${activeState} ${subState} ${description}`);
    })
    .join('');
}

/** The output of `systemctl list-unit-files`, which also lists aliases and templates. */
export function formatUnitFiles(units: Units, scope: string): string {
  const rows = listScope(units, scope).map(({ unitName, condition }) =>
    formatRow(unitName, condition === 'stopped' ? 'disabled disabled' : 'enabled  disabled'),
  );
  if (scope === 'system') {
    rows.push(formatRow('display-manager.service', 'alias    -'));
    rows.push(formatRow('getty@.service', 'enabled  enabled'));
  }
  return rows.join('');
}

function listScope(units: Units, scope: string): (SimulatedUnit & { unitName: string })[] {
  return [...units]
    .map(([unit, simulatedUnit]) => ({ ...splitScopedUnit(unit), ...simulatedUnit }))
    .filter((unit) => unit.scope === scope);
}

function formatRow(unitName: string, columns: string): string {
  return `${unitName.padEnd(UNIT_COLUMN_WIDTH)} ${columns}\n`;
}
