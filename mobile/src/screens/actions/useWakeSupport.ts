import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { checkWakeSupport } from '../../runtime/checkWakeSupport';
import type { WakeSupport } from '../../services/wake/wake.service';

/** Whether this phone can wake the active box. Undefined until an available box is checked. */
export function useWakeSupport(): WakeSupport | undefined {
  const runtime = useAppRuntime();
  const boxId = useActiveBox().id;
  const { data, isError } = useAgentQuery('wakeSupport', () => checkWakeSupport(runtime, boxId));
  const isBoxAvailable = useIsBoxAvailable();
  return isError && isBoxAvailable ? 'unknown' : data;
}
