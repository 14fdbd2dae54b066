import { createStore, type StoreApi } from 'zustand';
import { omitKey } from '../utils/omitKey';

type WakeAttempt =
  { status: 'waking'; startedAtMs: number } | { status: 'failed'; errorMessage: string };

export interface WakeState {
  /** By the id of a box or a TV. */
  attempts: Record<string, WakeAttempt>;
  setAttempt: (deviceId: string, attempt: WakeAttempt) => void;
  removeAttempt: (deviceId: string) => void;
  /** Leaves a running attempt unchanged. */
  clearFailure: (deviceId: string) => void;
}

export function createWakeStore(): StoreApi<WakeState> {
  return createStore<WakeState>((set, get) => ({
    attempts: {},
    setAttempt: (deviceId, attempt) =>
      set({ attempts: { ...get().attempts, [deviceId]: attempt } }),
    removeAttempt: (deviceId) => set({ attempts: omitKey(get().attempts, deviceId) }),
    clearFailure(deviceId) {
      if (get().attempts[deviceId]?.status === 'failed') get().removeAttempt(deviceId);
    },
  }));
}
