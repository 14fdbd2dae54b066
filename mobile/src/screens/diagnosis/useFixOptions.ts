import { useEffect } from 'react';
import { useActions } from '../../hooks/useActions';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useLiveState } from '../../hooks/useLiveState';
import { useOsStatus } from '../../hooks/useBootQuery';
import { useTelemetryStore } from '../../hooks/useStores';
import { isUnderEvaluation, type FixOptions } from '../../services/diagnosis/fixes';

const CLOCK_INTERVAL_MS = 3000;
// An older action no longer counts as a fix that has been tried.
const MAX_ACTION_AGE_MS = 5 * 60 * 1000;

/** What `chooseFix` needs to know about the active box. */
export function useFixOptions(): FixOptions {
  const { id: boxId, capabilities } = useActiveBox();
  const canFreeSpace = capabilities.includes('storage');
  const { lastData: actions = [] } = useActions();
  const session = useLiveState(boxId, (state) => state.telemetry?.session);
  const hasUnverifiedUpdate = Boolean(useOsStatus()?.unverifiedUpdateAt);
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const recentActions = useLiveState(boxId, (state) => state.recentActions).filter(
    ({ sentAtMs }) => currentTimeMs - sentAtMs < MAX_ACTION_AGE_MS,
  );
  return { actions, recentActions, session, hasUnverifiedUpdate, canFreeSpace, currentTimeMs };
}

/** While `hasFault`, records that the actions that just ran on `boxId` have not fixed it. */
export function useFixEvaluation(boxId: string, hasFault: boolean, currentTimeMs: number): void {
  const updateLiveState = useTelemetryStore((state) => state.updateLiveState);

  useEffect(() => {
    if (!hasFault) return;
    updateLiveState(boxId, (state) => ({
      ...state,
      recentActions: state.recentActions.map((action) =>
        isUnderEvaluation(action, currentTimeMs) ? { ...action, isIneffective: true } : action,
      ),
    }));
  }, [boxId, currentTimeMs, hasFault, updateLiveState]);
}
