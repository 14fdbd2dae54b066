import type { ActionId } from '@armrest/shared';

type ShutdownActionId = 'suspend' | 'reboot' | 'power-off';

// How long the agent can still respond after it has accepted the action. logind alone waits up to
// 5 s for programs that delay sleep.
const SHUTDOWN_DURATIONS_MS: Record<ShutdownActionId, number> = {
  suspend: 15_000,
  reboot: 30_000,
  'power-off': 30_000,
};

/** The known reason why a box is leaving the network, or has left it. */
export interface Shutdown {
  actionId: ShutdownActionId;
  /** By the phone's clock. */
  startedAtMs: number;
  /** True once a poll has found the box unreachable. */
  isComplete: boolean;
}

function isShutdownAction(actionId: ActionId): actionId is ShutdownActionId {
  return actionId in SHUTDOWN_DURATIONS_MS;
}

/** How `actionId` takes the box off the network, or null when the box stays on. */
export function getShutdownActionId(actionId: ActionId): ShutdownActionId | null {
  if (actionId === 'roll-back-os') return 'reboot';
  return isShutdownAction(actionId) ? actionId : null;
}

/** How much longer the box can respond before it goes down. 0 unless it is shutting down. */
export function getRemainingShutdownMs(
  shutdown: Shutdown | null | undefined,
  currentTimeMs: number,
): number {
  if (!shutdown || shutdown.isComplete) return 0;
  // The absolute value ends the wait when the clock was set back.
  const elapsedMs = Math.abs(currentTimeMs - shutdown.startedAtMs);
  return Math.max(0, SHUTDOWN_DURATIONS_MS[shutdown.actionId] - elapsedMs);
}
