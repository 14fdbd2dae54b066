import { splitScopedUnit } from '@armrest/shared';
import { DISPLAY_MANAGER_UNIT, UNIT_CONDITIONS, type SimulatedUnit } from './unitCatalog';

type Units = ReadonlyMap<string, SimulatedUnit>;

const DISPLAY_MANAGER_ALIAS = 'system/display-manager.service';
const ALIAS_AND_TEMPLATE_ROWS = [
  { unit_file: 'display-manager.service', state: 'alias', preset: null },
  { unit_file: 'getty@.service', state: 'enabled', preset: 'enabled' },
];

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

/** The JSON of `systemctl list-units`. systemd unloads a stopped unit that nothing references. */
export function formatLoadedUnits(units: Units, scope: string): string {
  const rows = listScope(units, scope)
    .filter(({ condition }) => condition !== 'stopped')
    .map(({ unitName, condition, description }) => {
      const { activeState, subState } = UNIT_CONDITIONS[condition];
      return { unit: unitName, load: 'loaded', active: activeState, sub: subState, description };
    });
  return JSON.stringify(rows);
}

/** The JSON of `systemctl list-unit-files`, which also lists aliases and templates. */
export function formatUnitFiles(units: Units, scope: string): string {
  const rows = listScope(units, scope).map(({ unitName, condition }) => ({
    unit_file: unitName,
    state: condition === 'stopped' ? 'disabled' : 'enabled',
    preset: 'disabled',
  }));
  return JSON.stringify(scope === 'system' ? [...rows, ...ALIAS_AND_TEMPLATE_ROWS] : rows);
}

function listScope(units: Units, scope: string): (SimulatedUnit & { unitName: string })[] {
  return [...units]
    .map(([unit, simulatedUnit]) => ({ ...splitScopedUnit(unit), ...simulatedUnit }))
    .filter((unit) => unit.scope === scope);
}
