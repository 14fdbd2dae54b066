import { createStore, type StoreApi } from 'zustand';
import { omitKey } from '../utils/omitKey';

type WakeAttempt = { status: 'waking' } | { status: 'failed'; errorMessage: string };

export interface WakeState {
  /** By TV id. */
  attempts: Record<string, WakeAttempt>;
  setAttempt: (tvId: string, attempt: WakeAttempt) => void;
  removeAttempt: (tvId: string) => void;
  /** Leaves a running attempt unchanged. */
  clearFailure: (tvId: string) => void;
}

export function createWakeStore(): StoreApi<WakeState> {
  return createStore<WakeState>((set, get) => ({
    attempts: {},
    setAttempt: (tvId, attempt) => set({ attempts: { ...get().attempts, [tvId]: attempt } }),
    removeAttempt: (tvId) => set({ attempts: omitKey(get().attempts, tvId) }),
    clearFailure(tvId) {
      if (get().attempts[tvId]?.status === 'failed') get().removeAttempt(tvId);
    },
  }));
}
