export const TRIAL_DAY_COUNT = 7;

const DAY_MS = 24 * 60 * 60 * 1000;

/** The trial's remaining days, rounded up. It is 0 from exactly seven days after `firstLaunchAt`. */
export function countRemainingTrialDays(firstLaunchAt: string, currentTimeMs: number): number {
  const elapsedMs = Math.max(0, currentTimeMs - Date.parse(firstLaunchAt));
  return Math.max(0, TRIAL_DAY_COUNT - Math.floor(elapsedMs / DAY_MS));
}
