import { waitForDelay } from '@armrest/shared';

const POLL_INTERVAL_MS = 1000;

/** Resolves to whether `checkCondition` held within `timeoutMs`. Rejects once `signal` has aborted. */
export async function pollUntil(
  checkCondition: () => Promise<boolean>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!signal.aborted) {
    if (performance.now() >= deadlineMs) return false;
    if (await checkCondition()) return true;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`Polling was aborted: timeoutMs=${timeoutMs}`);
}
