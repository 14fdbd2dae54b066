import { splitScopedUnit, type UnitState } from '@armrest/shared';
import { ApiError } from '../http/apiError';
import { parseAssignments } from '../processes/parseAssignments';

export interface UnitProperties extends UnitState {
  /** The scoped `Id`: `system/sddm.service` when `unit` is the alias `display-manager.service`. */
  resolvedUnit: string;
  isInstalled: boolean;
  /** `success`, or why the unit last stopped, such as `exit-code` or `start-limit-hit`. */
  result: string;
  /** Automatic restarts since the last manual start. */
  restartCount: number;
}

/** Parses `systemctl show`, which prints one block per unit, in the order of its arguments. */
export function parseUnitProperties(stdout: string, scopedUnits: string[]): UnitProperties[] {
  const blocks = stdout.split('\n\n');
  return scopedUnits.map((unit, index) => {
    const properties = parseAssignments(blocks[index] ?? '', '\n');
    const readProperty = (propertyName: string): string => {
      const value = properties[propertyName];
      if (value !== undefined) return value;
      throw new ApiError(
        'command_failed',
        `systemctl show omitted a property: unit=${unit} propertyName=${propertyName}`,
      );
    };
    return {
      unit,
      resolvedUnit: `${splitScopedUnit(unit).scope}/${readProperty('Id')}`,
      isInstalled: readProperty('LoadState') !== 'not-found',
      activeState: readProperty('ActiveState'),
      subState: readProperty('SubState'),
      result: readProperty('Result'),
      restartCount: Number(readProperty('NRestarts')),
    };
  });
}
