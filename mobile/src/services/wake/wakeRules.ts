import type { ActionId, WakeOnLanStatus } from '@armrest/shared';
import type { RecentAction } from '../../types/action.types';
import type { BoxLiveState } from '../polling/liveState';

// How long the agent can still answer after it has accepted the action. logind alone waits up to
// 5 s for programs that delay sleep.
const SHUTDOWN_DURATIONS_MS: Partial<Record<ActionId, number>> = {
  suspend: 15_000,
  reboot: 30_000,
  'power-off': 30_000,
};

export type WakeSupport =
  'enabled' | 'disabled_wired' | 'disabled_wireless' | 'unsupported' | 'unknown';

/** Only `enabled` allows a promise that the phone can wake the box. */
export function getWakeSupport(
  status: WakeOnLanStatus | undefined,
  macAddresses: string[],
): WakeSupport {
  if (!status || macAddresses.length === 0) return 'unknown';
  if (status.state !== 'disabled') return status.state;
  return status.isWired ? 'disabled_wired' : 'disabled_wireless';
}

/** Stricter than the `online` status, which lasts until the third failed poll. */
export function hasLastPollSucceeded(state: BoxLiveState | undefined): boolean {
  return state?.status === 'online' && state.consecutiveFailureCount === 0;
}

/** How much longer a box that answers can be about to go down. 0 when no shutdown is under way. */
export function getRemainingShutdownMs(
  recentActions: RecentAction[],
  lastPollFailureAtMs: number,
  currentTimeMs: number,
): number {
  const remainingDurationsMs = recentActions
    .filter(({ status, sentAtMs }) => status !== 'error' && sentAtMs > lastPollFailureAtMs)
    // The absolute value covers a clock that was set back.
    .map(
      ({ id, sentAtMs }) => (SHUTDOWN_DURATIONS_MS[id] ?? 0) - Math.abs(currentTimeMs - sentAtMs),
    );
  return Math.max(0, ...remainingDurationsMs);
}
