import type { DisplaySession } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { findCompositor, readDisplaySession } from '../session/displaySession';
import { readSteamStartTimeMs } from '../steam/steamClient';

/** A compositor or a Steam that fails at startup exits within this time. */
export const MIN_STABLE_AGE_MS = 10_000;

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

/** `unknown` until the compositor, and in Game Mode also Steam, has run for `MIN_STABLE_AGE_MS`. */
export function readStableSession(context: AgentContext): DisplaySession {
  const session = readDisplaySession(context);
  if ((readCompositorAgeMs(context) ?? 0) < MIN_STABLE_AGE_MS) return 'unknown';
  if (session === 'game' && (readSteamAgeMs(context) ?? 0) < MIN_STABLE_AGE_MS) return 'unknown';
  return session;
}
