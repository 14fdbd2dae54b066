import { createStore, type StoreApi } from 'zustand';
import type { AgentTarget } from '../services/agent/agentSocket';

/** What an agent last reported about its limits on incorrect PINs. */
interface AttemptLimit {
  lock?: { startedAtMs: number; durationS: number };
  /** True when the next incorrect PIN disables pairing. */
  isLastAttempt?: boolean;
}

export interface PinAttemptsState {
  limitsByAddress: Record<string, AttemptLimit>;
  setAttemptLimit: (target: AgentTarget, limit: AttemptLimit) => void;
}

function formatAddress({ ip, port }: AgentTarget): string {
  return `${ip}:${port}`;
}

export function findAttemptLimit(
  state: PinAttemptsState,
  target: AgentTarget,
): AttemptLimit | undefined {
  return state.limitsByAddress[formatAddress(target)];
}

export function createPinAttemptsStore(): StoreApi<PinAttemptsState> {
  return createStore<PinAttemptsState>((set, get) => ({
    limitsByAddress: {},
    setAttemptLimit: (target, limit) =>
      set({ limitsByAddress: { ...get().limitsByAddress, [formatAddress(target)]: limit } }),
  }));
}
