import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';

// The rest of `ACTION_TIMEOUT_MS` covers the support check before, and the last poll after.
const EFFECT_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 500;

/**
 * Polls `hasEffect` until `EFFECT_TIMEOUT_MS` after `startedAtMs`, a `performance.now()` value, or
 * until the agent stops. Resolves to whether the effect was observed.
 */
export async function waitForEffect(
  { events }: AgentContext,
  startedAtMs: number,
  hasEffect: () => boolean | Promise<boolean>,
): Promise<boolean> {
  const abortController = new AbortController();
  const abortPolling = () => abortController.abort();
  events.once('stopping', abortPolling);
  try {
    return await pollUntil(hasEffect, {
      timeoutMs: startedAtMs + EFFECT_TIMEOUT_MS - performance.now(),
      intervalMs: POLL_INTERVAL_MS,
      signal: abortController.signal,
    });
  } catch (error) {
    if (abortController.signal.aborted) return false;
    throw error;
  } finally {
    events.off('stopping', abortPolling);
  }
}
