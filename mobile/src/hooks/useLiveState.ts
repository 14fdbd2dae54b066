import { createLiveState, type BoxLiveState } from '../services/polling/liveState';
import { useTelemetryStore } from './useStores';

// A selector runs once more after its box is deleted, before its component unmounts.
export const DELETED_BOX_STATE = createLiveState({ isRevoked: false, lastSeenAt: null });

/** Renders again only when the selected part changes. Unchanged telemetry keeps its identity. */
export function useLiveState<T>(boxId: string, selector: (state: BoxLiveState) => T): T {
  return useTelemetryStore(({ liveStates }) => selector(liveStates[boxId] ?? DELETED_BOX_STATE));
}
