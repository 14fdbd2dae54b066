import type { DisplaySession } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { findCompositor, getCompositorSession } from '../session/displaySession';
import { readSteamStartTimeMs } from './steamClient';

/** A compositor or a Steam that fails at startup exits within this time. */
export const MIN_STABLE_AGE_MS = 10_000;
/** The session scripts of SteamOS and Bazzite count each shorter run of Steam as a crash. */
export const SHORT_SESSION_DURATION_MS = 60_000;

/** Null when no compositor runs. */
export function readCompositorAgeMs(context: AgentContext): number | null {
  const compositor = findCompositor(context);
  return compositor ? context.host.getTimeMs() - compositor.startedAtMs : null;
}

/** Null when Steam is not running. */
export function readSteamAgeMs(context: AgentContext): number | null {
  const startTimeMs = readSteamStartTimeMs(context);
  return startTimeMs === null ? null : context.host.getTimeMs() - startTimeMs;
}

/** A session is stable once its compositor, and in Game Mode also Steam, has run for `minAgeMs`. */
export function readSessionStability(
  context: AgentContext,
  minAgeMs: number,
): { session: DisplaySession; isSessionStable: boolean } {
  const compositor = findCompositor(context);
  const session = getCompositorSession(compositor);
  const isSessionStable =
    compositor !== undefined &&
    context.host.getTimeMs() - compositor.startedAtMs >= minAgeMs &&
    (session !== 'game' || (readSteamAgeMs(context) ?? 0) >= minAgeMs);
  return { session, isSessionStable };
}

/** Returns `unknown` until the session is stable. */
export function readStableSession(
  context: AgentContext,
  minAgeMs = MIN_STABLE_AGE_MS,
): DisplaySession {
  const { session, isSessionStable } = readSessionStability(context, minAgeMs);
  return isSessionStable ? session : 'unknown';
}
