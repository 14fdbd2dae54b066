import { rmSync } from 'node:fs';
import { sleepTimerSchema, type SleepTimer } from '@armrest/shared';
import * as z from 'zod';
import { readHostFileSync, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { replaceFile } from '../host/replaceFile';
import { readBootId } from './currentBoot';
import { parseInteger, readAttributeSync } from './sysfs';
import { readUptimeS } from './uptime';

// A longer time between two checks means that the agent was stopped or that the box hibernated.
const MAX_CHECK_GAP_S = 120;

/** Times are uptimes: setting the clock does not change them, and they outlast an agent restart. */
const savedTimerSchema = sleepTimerSchema.omit({ remainingS: true }).extend({
  trigger: z.enum(['delay', 'downloads']),
  requester: z.object({ id: z.string(), name: z.string() }),
  dueUptimeS: z.int(),
  checkedUptimeS: z.int(),
  /** When a download last advanced or a program last ran. */
  activityUptimeS: z.int(),
  isSuspendRequested: z.boolean(),
  awakePeriodId: z.string(),
});
export type SavedSleepTimer = z.infer<typeof savedTimerSchema>;

/** The runtime directory is in memory, so a timer also works when a download fills the disk. */
function getTimerPath(host: LinuxHost): string {
  return `${host.runtimeDirectory}/armrest-sleep-timer.json`;
}

/** Changes at each boot and after each sleep. */
export function readAwakePeriodId(host: LinuxHost): string {
  const suspendCount = parseInteger(readAttributeSync(host, '/sys/power/suspend_stats/success'));
  return [readBootId(host), suspendCount].join(':');
}

/** Null without a timer, and for one that a reboot, a sleep or a stopped agent has outdated. */
export function readSavedSleepTimer(host: LinuxHost): SavedSleepTimer | null {
  const text = readHostFileSync(host, getTimerPath(host));
  const timer = text === null ? null : parseSavedTimer(text);
  if (!timer) return null;
  if (timer.awakePeriodId !== readAwakePeriodId(host)) return null;
  const gapS = (readUptimeS(host) ?? Infinity) - timer.checkedUptimeS;
  return timer.state === 'failed' || gapS <= MAX_CHECK_GAP_S ? timer : null;
}

function parseSavedTimer(text: string): SavedSleepTimer | null {
  try {
    return savedTimerSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function readSleepTimer(host: LinuxHost): SleepTimer | null {
  const timer = readSavedSleepTimer(host);
  if (!timer) return null;
  const remainingS = Math.max(0, timer.dueUptimeS - (readUptimeS(host) ?? timer.checkedUptimeS));
  return { state: timer.state, remainingS, inhibitors: timer.inhibitors };
}

export function saveSleepTimer(host: LinuxHost, timer: SavedSleepTimer): void {
  replaceFile(resolveHostPath(host, getTimerPath(host)), JSON.stringify(timer), 0o600);
}

export function deleteSleepTimer(host: LinuxHost): void {
  rmSync(resolveHostPath(host, getTimerPath(host)), { force: true });
}
