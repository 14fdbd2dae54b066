import type { RecentAction } from '../../types/action.types';
import { getShutdownActionId } from '../polling/shutdown';
import type {
  BoxReading,
  CauseId,
  CheckResult,
  CheckResults,
  DisplayDetails,
  Verdict,
} from './diagnosis.types';
import { hasActionRun } from './fixes';

const SESSION_START_TIMEOUT_MS = 20_000;
const REBOOT_TIMEOUT_MS = 90_000;
const BOOT_DURATION_S = 45;
// The uptime can be newer than `readAtMs`, which advances every 3 s.
const UPTIME_TOLERANCE_MS = 5000;

const SESSION_CAUSES: CauseId[] = [
  'display_manager_crash_loop',
  'display_manager_stopped',
  'game_mode_crash_loop',
  'steam_crash_loop',
  'game_mode_failed',
  'no_session',
  'steam_stopped',
];

// Most likely first. A fault that a device reports outranks a device that does not respond. The TV
// precedes the box, which often stays black when it wakes first, and the cable, which reads as
// unplugged while some TVs are off.
const CAUSE_ORDER: CauseId[] = [
  'tv_off',
  'tv_screen_off',
  'wrong_input',
  ...SESSION_CAUSES,
  'tv_unreachable',
  'box_unreachable',
  'cable_unplugged',
  'no_signal',
  'disk_full',
  'audio_stopped',
  'no_hdmi_output',
  'wrong_output',
  'box_muted',
  'box_volume_zero',
  'tv_muted',
  'tv_volume_zero',
];

export function isSessionCause(cause: CauseId): boolean {
  return SESSION_CAUSES.includes(cause);
}

/** Whether a check has failed that an action on the box can fix. */
export function hasDisplayFault({ connector, session, steam }: CheckResults): boolean {
  return [connector, session, steam].some(({ status }) => status === 'failed');
}

/** The most likely failure among `results`, once every check has finished. */
export function summarizeResults(results: CheckResult[]): Verdict {
  if (results.some(({ status }) => status === 'running')) return { status: 'running' };

  const [failure] = results
    .filter((result) => result.status === 'failed')
    .sort((a, b) => CAUSE_ORDER.indexOf(a.cause) - CAUSE_ORDER.indexOf(b.cause));
  if (failure) return failure;
  const unknownCount = results.filter(({ status }) => status === 'unknown').length;
  return unknownCount === 0 ? { status: 'passed' } : { status: 'incomplete', unknownCount };
}

export function getVerdict(results: CheckResults, isRecovering: boolean): Verdict {
  const { box, session, steam, disk } = results;
  const hasBoxFault = box.status === 'failed' || hasDisplayFault(results);
  if (isRecovering && hasBoxFault) return { status: 'recovering' };

  const verdict = summarizeResults(Object.values(results));
  if (verdict.status === 'failed') {
    // A session that fails on a full disk would fail again after a restart.
    const isCausedByDisk = (verdict === session || verdict === steam) && disk.status === 'failed';
    return isCausedByDisk ? { ...disk, unit: verdict.unit } : verdict;
  }
  const isSteamStarting = steam.status === 'unknown' && steam.reason === 'steam_starting';
  return verdict.status === 'incomplete' && isSteamStarting ? { status: 'recovering' } : verdict;
}

/** True while a missing picture is expected: the box is booting, or an action is taking effect. */
export function isBoxRecovering(
  box: BoxReading<Partial<DisplayDetails>>,
  recentActions: RecentAction[],
  readAtMs: number,
): boolean {
  const uptimeS = (box.status === 'online' ? box.uptimeS : null) ?? Infinity;
  const hasNoSession = box.status === 'online' && box.display?.session === 'unknown';
  if (hasNoSession && uptimeS < BOOT_DURATION_S) return true;

  return recentActions.some((action) => {
    const { id, status, sentAtMs } = action;
    if (id === 'suspend' || id === 'power-off') return false;
    if (status === 'pending') return true;
    const elapsedMs = readAtMs - sentAtMs;
    if (id === 'restart-display-session') {
      return hasActionRun(action) && elapsedMs < SESSION_START_TIMEOUT_MS;
    }
    if (status !== 'success' || getShutdownActionId(id) !== 'reboot') return false;
    const hasRebooted = uptimeS * 1000 <= elapsedMs + UPTIME_TOLERANCE_MS;
    return !hasRebooted && elapsedMs < REBOOT_TIMEOUT_MS;
  });
}
