import {
  shutdownActionIdSchema,
  type ActionId,
  type ShutdownActionId,
  type SleepTimer,
} from '@armrest/shared';
import type { BoxStatus, ExpectedSleep, Shutdown, ShutdownStatus } from '../../types/box.types';

// How long the agent can still respond after it has accepted the action. logind alone waits up to
// 5 s for programs that delay sleep.
const SHUTDOWN_DURATIONS_MS: Record<ShutdownActionId, number> = {
  suspend: 15_000,
  reboot: 30_000,
  'power-off': 30_000,
};
// Leaves time for a system update, which is applied during a reboot.
const MAX_REBOOT_DURATION_MS = 5 * 60_000;
// Until this long after its earliest time, a timer that waits for downloads is likely still waiting.
const ASSUMED_DOWNLOAD_DURATION_MS = 2 * 60 * 60_000;

export const SHUTDOWN_STATUSES: Record<ShutdownActionId, ShutdownStatus> = {
  suspend: 'asleep',
  reboot: 'restarting',
  'power-off': 'off',
};

export function isShutdownStatus(status: BoxStatus): status is ShutdownStatus {
  return status === 'asleep' || status === 'restarting' || status === 'off';
}

/** True for a box that does not respond, whether or not the reason is known. */
export function isBoxDown(status: BoxStatus): boolean {
  return status === 'unreachable' || isShutdownStatus(status);
}

/** How `actionId` takes the box off the network, or null when the box stays on. */
export function getShutdownActionId(actionId: ActionId): ShutdownActionId | null {
  if (actionId === 'roll-back-os') return 'reboot';
  return shutdownActionIdSchema.safeParse(actionId).data ?? null;
}

/** The absolute value ends a wait when the clock was set back. */
function getElapsedMs({ startedAtMs }: Shutdown, currentTimeMs: number): number {
  return Math.abs(currentTimeMs - startedAtMs);
}

/** How much longer the box can respond before it goes down. 0 unless it is shutting down. */
export function getRemainingShutdownMs(
  shutdown: Shutdown | null | undefined,
  currentTimeMs: number,
): number {
  if (!shutdown || shutdown.isComplete) return 0;
  const durationMs = SHUTDOWN_DURATIONS_MS[shutdown.actionId];
  return Math.max(0, durationMs - getElapsedMs(shutdown, currentTimeMs));
}

export function getExpectedSleep(
  sleepTimer: SleepTimer | null | undefined,
  receivedAtMs: number,
): ExpectedSleep | null {
  if (!sleepTimer || sleepTimer.state === 'failed') return null;
  const earliestAtMs = receivedAtMs + sleepTimer.remainingS * 1000;
  return { earliestAtMs, isExact: sleepTimer.state === 'counting_down' };
}

interface PowerState {
  shutdown: Shutdown | null;
  expectedSleep: ExpectedSleep | null;
}

/** The shutdown that explains why a box does not respond at `currentTimeMs`, if there is one. */
export function findCompletedShutdown(
  { shutdown, expectedSleep }: PowerState,
  currentTimeMs: number,
): Shutdown | null {
  if (shutdown) {
    const isOverdue = getElapsedMs(shutdown, currentTimeMs) > MAX_REBOOT_DURATION_MS;
    if (shutdown.actionId === 'reboot' && isOverdue) return null;
    return shutdown.isComplete ? shutdown : { ...shutdown, isComplete: true };
  }
  if (!expectedSleep || currentTimeMs < expectedSleep.earliestAtMs) return null;
  const { earliestAtMs: startedAtMs, isExact } = expectedSleep;
  return { actionId: 'suspend', startedAtMs, isComplete: true, isStartUnknown: !isExact };
}

/** As `findCompletedShutdown`, for a box that no recent poll has reached or missed. */
export function predictShutdown(state: PowerState, currentTimeMs: number): Shutdown | null {
  const { shutdown, expectedSleep } = state;
  if (getRemainingShutdownMs(shutdown, currentTimeMs) > 0) return shutdown;
  const marginMs = !shutdown && !expectedSleep?.isExact ? ASSUMED_DOWNLOAD_DURATION_MS : 0;
  return findCompletedShutdown(state, currentTimeMs - marginMs);
}
