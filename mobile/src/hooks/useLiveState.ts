import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { createLiveState, type BoxLiveState } from '../services/polling/liveState';
import { useAppRuntime } from './useAppRuntime';
import { useTelemetryStore } from './useStores';

// A selector runs once more after its box is deleted, before its component unmounts.
const DELETED_BOX_STATE = createLiveState({ isRevoked: false, lastSeenAt: null });

/** Renders again only when the selected part changes. Unchanged telemetry keeps its identity. */
export function useLiveState<T>(boxId: string, selector: (state: BoxLiveState) => T): T {
  return useTelemetryStore(({ liveStates }) => selector(liveStates[boxId] ?? DELETED_BOX_STATE));
}

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * As `useLiveState`, for a part that changes at each poll. A hidden screen stays mounted, and its
 * renders would delay controller input, so it catches up when it regains the focus.
 */
export function useFocusedLiveState<T>(boxId: string, selector: (state: BoxLiveState) => T): T {
  const { subscribe, getState } = useAppRuntime().telemetryStore;
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, () =>
    selector(getState().liveStates[boxId] ?? DELETED_BOX_STATE),
  );
}
