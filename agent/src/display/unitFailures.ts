import { splitScopedUnit } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';

export const CRASH_LOOP_FAILURE_COUNT = 3;
const MIN_RECOVERY_DURATION_MS = 10_000;

/** Both timestamps are in microseconds. */
const failureEntrySchema = z.object({
  __REALTIME_TIMESTAMP: z.coerce.number(),
  __MONOTONIC_TIMESTAMP: z.coerce.number(),
});

interface UnitFailure {
  timeMs: number;
  monotonicUs: number;
}

/** The unit's failures in the last minute of this boot, oldest first. */
export async function listRecentFailures(
  host: LinuxHost,
  scopedUnit: string,
): Promise<UnitFailure[]> {
  const { scope, unitName } = splitScopedUnit(scopedUnit);
  const unitMatch = scope === 'user' ? `USER_UNIT=${unitName}` : `UNIT=${unitName}`;
  const stdout = await runCheckedCommand(host, 'listRecentUnitFailures', { values: { unitMatch } });
  return stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => parseJsonOutput('journalctl', line, failureEntrySchema))
    .map((entry) => ({
      timeMs: entry.__REALTIME_TIMESTAMP / 1000,
      monotonicUs: entry.__MONOTONIC_TIMESTAMP,
    }));
}

/** Resolves to a CLOCK_MONOTONIC time, or to 0 when the display manager has not started. */
export async function readDisplayManagerStartUs(host: LinuxHost): Promise<number> {
  return Number(await runCheckedCommand(host, 'showDisplayManagerStartTime'));
}

/** A loop has ended when its unit has not failed for twice the mean interval of `failures`. */
export function isOngoingCrashLoop(failures: UnitFailure[], currentTimeMs: number): boolean {
  if (failures.length < CRASH_LOOP_FAILURE_COUNT) return false;
  const timesMs = failures.map(({ timeMs }) => timeMs);
  const lastTimeMs = Math.max(...timesMs);
  const meanIntervalMs = (lastTimeMs - Math.min(...timesMs)) / (timesMs.length - 1);
  return currentTimeMs - lastTimeMs < Math.max(2 * meanIntervalMs, MIN_RECOVERY_DURATION_MS);
}
