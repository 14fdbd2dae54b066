import { useActiveBox } from '../../hooks/useActiveBox';
import { useLinkedTv } from '../../hooks/useTvs';
import type { CheckResult } from '../../services/diagnosis/diagnosis.types';
import { formatUnitName } from '../../utils/formatUnitName';

/** The values for the placeholders in the texts about `result`. */
export function useResultValues(result: CheckResult) {
  return {
    box: useActiveBox().name,
    tv: useLinkedTv()?.name,
    unit: result.status === 'failed' && result.unit ? formatUnitName(result.unit) : undefined,
    ...(result.status === 'running' ? undefined : result.values),
  };
}
