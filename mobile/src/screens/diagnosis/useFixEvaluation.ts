import { useEffect } from 'react';
import { useTelemetryStore } from '../../hooks/useStores';
import { isUnderEvaluation } from '../../services/diagnosis/fixes';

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
