const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 4000;

/** Exponential backoff. `retryCount` is the number of retries since the last working connection. */
export function getReconnectDelayMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
