import type { UnitState } from '@armrest/shared';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';

/** Undefined unless the active box is online and has reported the watched `unit`. */
export function useUnitState(unit: string): UnitState | undefined {
  return useLiveState(useActiveBox().id, ({ telemetry }) =>
    telemetry?.services?.find((service) => service.unit === unit),
  );
}
