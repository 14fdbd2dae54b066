import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';
import { updateBoxPresence } from '../database/boxes.repository';
import type { SqlDatabase } from '../platform/storage.types';
import { createLiveState, type BoxLiveState } from '../services/polling/liveState';
import type { BoxPresence } from '../types/box.types';
import { omitKey } from '../utils/omitKey';
import { runBestEffort } from '../utils/runBestEffort';

export interface TelemetryState {
  liveStates: Record<string, BoxLiveState>;
  resetLiveState: (boxId: string, presence: BoxPresence) => void;
  /** Does nothing for a deleted box. */
  updateLiveState: (boxId: string, applyChange: (state: BoxLiveState) => BoxLiveState) => void;
  removeLiveState: (boxId: string) => void;
}

// The time of a sleep timer varies with each poll's latency.
const SLEEP_TIME_TOLERANCE_MS = 5000;

/** "Last seen" shows whole minutes, so an online box is saved once a minute, not at each poll. */
function hasPresenceChanged(previous: BoxLiveState, next: BoxLiveState): boolean {
  if (previous.status !== next.status || previous.shutdown !== next.shutdown) return true;
  const sleepTimeChangeMs =
    (next.expectedSleep?.earliestAtMs ?? 0) - (previous.expectedSleep?.earliestAtMs ?? 0);
  if (Math.abs(sleepTimeChangeMs) > SLEEP_TIME_TOLERANCE_MS) return true;
  return next.status === 'online' && !dayjs(previous.lastSeenAt).isSame(next.lastSeenAt, 'minute');
}

export function createTelemetryStore(database: SqlDatabase): StoreApi<TelemetryState> {
  return createStore<TelemetryState>((set, get) => ({
    liveStates: {},

    resetLiveState(boxId, presence) {
      set({ liveStates: { ...get().liveStates, [boxId]: createLiveState(presence) } });
    },

    updateLiveState(boxId, applyChange) {
      const previous = get().liveStates[boxId];
      if (!previous) return;
      const next = applyChange(previous);
      if (next === previous) return;
      set({ liveStates: { ...get().liveStates, [boxId]: next } });
      if (hasPresenceChanged(previous, next)) {
        const presence = { ...next, isRevoked: next.status === 'revoked' };
        runBestEffort(updateBoxPresence(database, boxId, presence));
      }
    },

    removeLiveState(boxId) {
      set({ liveStates: omitKey(get().liveStates, boxId) });
    },
  }));
}
