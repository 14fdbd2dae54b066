import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { DELETED_BOX_STATE } from '../../hooks/useLiveState';
import type { BoxLiveState } from '../../services/polling/liveState';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * As `useLiveState`, for a part that changes at each poll. A hidden screen stays mounted, and its
 * renders would delay controller input, so it subscribes only while it is focused.
 */
export function useFocusedLiveState<T>(boxId: string, selector: (state: BoxLiveState) => T): T {
  const { subscribe, getState } = useAppRuntime().telemetryStore;
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, () =>
    selector(getState().liveStates[boxId] ?? DELETED_BOX_STATE),
  );
}
