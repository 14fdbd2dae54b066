import type { DisplayStatus, Telemetry } from '@armrest/shared';
import { formatGigabytes } from '../../utils/formatSize';
import type { BoxLiveState } from '../polling/liveState';
import type { CauseId, CheckResult, Verdict } from './diagnosis.types';
import { checkDisk, checkSession, checkSteam } from './displayChecks';
import { getVerdict, isBoxRecovering } from './verdict';

const LOW_HOME_FREE_GB = 5;
// A switch between Game Mode and the desktop shows these causes for up to `SESSION_CHANGE_MS`.
const TRANSIENT_CAUSES: CauseId[] = ['no_session', 'steam_stopped', 'display_manager_stopped'];
const SESSION_CHANGE_MS = 20_000;
const PASSED = { status: 'passed' } as const;

type HealthState = Pick<BoxLiveState, 'telemetry' | 'history' | 'recentActions' | 'polledAtMs'>;

/** `/v1/display` runs several programs, so it is requested only while the session is unstable. */
export function needsDisplayStatus({ telemetry }: HealthState): boolean {
  return telemetry !== null && !telemetry.isSessionStable;
}

/** The black-screen verdict without the TV and connector checks, which fail when the TV is off. */
export function getHealthVerdict(state: HealthState, display: DisplayStatus | undefined): Verdict {
  const { telemetry, recentActions, polledAtMs } = state;
  if (!telemetry) return PASSED;
  const homeFreeGb = getHomeFreeGb(telemetry);
  const currentDisplay = needsDisplayStatus(state) ? display : undefined;
  if (!currentDisplay) return getDiskVerdict(homeFreeGb);

  const results = {
    box: PASSED,
    tvPower: PASSED,
    tvInput: PASSED,
    connector: PASSED,
    session: ignoreSessionChange(checkSession(currentDisplay), state),
    steam: ignoreSessionChange(checkSteam(currentDisplay), state),
    disk: checkDisk({ homeFreeGb }),
  };
  const { uptimeS } = telemetry;
  const box = { status: 'online', latencyMs: 0, uptimeS, display: currentDisplay } as const;
  const verdict = getVerdict(results, isBoxRecovering(box, recentActions, polledAtMs));
  const isFixUnderWay = verdict.status === 'recovering' && recentActions.length > 0;
  return verdict.status === 'failed' || isFixUnderWay ? verdict : getDiskVerdict(homeFreeGb);
}

function getHomeFreeGb({ disks }: Telemetry): number | null {
  const homeDisk = disks?.find(({ role }) => role === 'home');
  return homeDisk ? homeDisk.totalGb - homeDisk.usedGb : null;
}

function getDiskVerdict(homeFreeGb: number | null): Verdict {
  const result = checkDisk({ homeFreeGb });
  if (result.status === 'failed') return result;
  if (homeFreeGb === null || homeFreeGb >= LOW_HOME_FREE_GB) return PASSED;
  const values = { freeSpace: formatGigabytes(homeFreeGb), context: 'low' };
  return { status: 'failed', cause: 'disk_full', values };
}

function ignoreSessionChange(
  result: CheckResult,
  { history, polledAtMs }: HealthState,
): CheckResult {
  if (result.status !== 'failed' || !TRANSIENT_CAUSES.includes(result.cause)) return result;
  const wasRecentlyStable = history.some(
    ({ telemetry, receivedAtMs }) =>
      telemetry.isSessionStable && polledAtMs - receivedAtMs < SESSION_CHANGE_MS,
  );
  return wasRecentlyStable ? PASSED : result;
}
