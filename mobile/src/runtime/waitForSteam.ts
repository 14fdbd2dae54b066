import { pollUntil, TimeoutError, type SteamStatus } from '@armrest/shared';
import { isConnectionError } from '../services/agent/agentError';
import { fetchDisplayStatus } from '../services/agent/api/display.api';
import { fetchSteamStatus } from '../services/agent/api/games.api';
import type { CauseId } from '../services/diagnosis/diagnosis.types';
import { checkSession } from '../services/diagnosis/displayChecks';
import { isBoxRecovering } from '../services/diagnosis/verdict';
import type { PlayStepOutcome } from '../services/play/play.types';
import { DisplayFaultError } from '../services/play/playErrors';
import { shouldWaitForSteam } from '../services/play/playRules';
import { getPairedBox } from './boxLookup';
import type { CoreRuntime } from './coreRuntime';

const STEAM_POLL_OPTIONS = { timeoutMs: 60_000, intervalMs: 1000 };

/** Resolves to null when the box does not respond, or when Steam has yet to start. */
export async function probeSteam(runtime: CoreRuntime, boxId: string): Promise<SteamStatus | null> {
  try {
    const status = await fetchSteamStatus(getPairedBox(runtime, boxId).client);
    const session = runtime.telemetryStore.getState().liveStates[boxId]?.telemetry?.session;
    return shouldWaitForSteam(status, session) ? null : status;
  } catch (error) {
    if (isConnectionError(error)) return null;
    throw error;
  }
}

/** Rejects without waiting when the display session that would start Steam has failed. */
export async function waitForSteam(
  runtime: CoreRuntime,
  boxId: string,
  signal: AbortSignal,
): Promise<PlayStepOutcome> {
  async function checkSteam(): Promise<SteamStatus | null> {
    const status = await probeSteam(runtime, boxId);
    if (status) return status;
    const causeId = await findSessionFault(runtime, boxId);
    // A session switch also has no session for some seconds, while every unit is healthy.
    if (causeId !== null && causeId !== 'no_session') throw new DisplayFaultError(causeId);
    return null;
  }

  const status = await pollUntil(checkSteam, { ...STEAM_POLL_OPTIONS, signal });
  if (status) return status.isRunning ? 'done' : 'unnecessary';
  const causeId = await findSessionFault(runtime, boxId);
  if (causeId !== null) throw new DisplayFaultError(causeId);
  throw new TimeoutError(`Steam did not start: timeoutMs=${STEAM_POLL_OPTIONS.timeoutMs}`);
}

/** Resolves to null when a session runs or is about to, and when its state cannot be read. */
async function findSessionFault(runtime: CoreRuntime, boxId: string): Promise<CauseId | null> {
  const liveState = await runtime.pollBox(boxId);
  const poll = liveState?.history.at(-1);
  if (!liveState || poll?.telemetry.session !== 'unknown') return null;

  const display = await fetchDisplayStatus(getPairedBox(runtime, boxId).client).catch(() => null);
  const { latencyMs, telemetry, receivedAtMs } = poll;
  const reading = { status: 'online', latencyMs, uptimeS: telemetry.uptimeS, display } as const;
  if (!display || isBoxRecovering(reading, liveState.recentActions, receivedAtMs)) return null;
  const result = checkSession(display);
  return result.status === 'failed' ? result.cause : null;
}
