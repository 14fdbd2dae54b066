import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { watchShutdownNotice } from '../runtime/watchShutdownNotice';
import type { BoxesState } from '../store/boxesStore';
import { useAppRuntime } from './useAppRuntime';
import { useCanConnect } from './usePhoneMonitor';
import { useBoxesStore, usePreferencesStore } from './useStores';

export type PollingScope = 'none' | 'activeBox' | 'allBoxes';

function selectPolledBoxIds({ boxes, activeBoxId }: BoxesState, scope: PollingScope): string[] {
  if (scope === 'allBoxes') return boxes.map(({ id }) => id);
  return scope === 'activeBox' && activeBoxId !== null ? [activeBoxId] : [];
}

/** Polls the boxes of `scope` concurrently: at once, then at the preferred interval. */
export function useTelemetryPolling(scope: PollingScope): void {
  const runtime = useAppRuntime();
  const canConnect = useCanConnect();
  const pollSeconds = usePreferencesStore((state) => state.pollSeconds);
  const boxIds = useBoxesStore(useShallow((state) => selectPolledBoxIds(state, scope)));
  // A change restarts the effect, so a newly watched unit shows its state without waiting.
  const watchedUnits = useBoxesStore((state) => state.watchedUnits);

  useEffect(() => {
    if (!canConnect || boxIds.length === 0) return;
    function pollBoxes() {
      for (const boxId of boxIds) {
        void runtime.pollBox(boxId).then(() => watchShutdownNotice(runtime, boxId));
      }
    }
    pollBoxes();
    const timer = setInterval(pollBoxes, pollSeconds * 1000);
    return () => clearInterval(timer);
  }, [boxIds, canConnect, pollSeconds, runtime, watchedUnits]);
}
