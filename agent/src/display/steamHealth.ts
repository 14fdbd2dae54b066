import type { DisplayUnit, SteamHealth } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readSteamLauncherUnit } from './displayUnits';
import { hasRepeatedShortSessions } from './shortSessionTracker';
import {
  MIN_STABLE_AGE_MS,
  readCompositorAgeMs,
  readSteamAgeMs,
  SHORT_SESSION_DURATION_MS,
} from '../steam/stableSession';

const STEAM_START_TIMEOUT_MS = 30_000;

/** gamescope shows a black screen without Steam, so a running Game Mode can still have failed. */
export async function readSteamHealth(context: AgentContext): Promise<SteamHealth> {
  const launcherUnit = await readSteamLauncherUnit(context.host);
  return {
    state: await readSteamState(context, launcherUnit),
    unit: launcherUnit?.isInstalled ? launcherUnit.unit : null,
  };
}

async function readSteamState(
  context: AgentContext,
  launcherUnit: DisplayUnit | null,
): Promise<SteamHealth['state']> {
  const steamAgeMs = readSteamAgeMs(context);
  if (steamAgeMs !== null && steamAgeMs >= SHORT_SESSION_DURATION_MS) return 'running';
  if (launcherUnit?.isCrashLooping || (await hasRepeatedShortSessions(context))) {
    return 'crash_looping';
  }
  if (steamAgeMs !== null) return steamAgeMs >= MIN_STABLE_AGE_MS ? 'running' : 'starting';
  const isSessionStarting = (readCompositorAgeMs(context) ?? Infinity) < STEAM_START_TIMEOUT_MS;
  return isSessionStarting ? 'starting' : 'stopped';
}
