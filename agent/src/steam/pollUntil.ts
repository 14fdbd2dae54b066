import { waitForDelay } from '@armrest/shared';

const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `readResult`, or to its last after `timeoutMs`. */
export async function pollUntil<T>(
  readResult: () => T | Promise<T>,
  timeoutMs: number,
): Promise<T> {
  let result = await readResult();
  for (let elapsedMs = 0; !result && elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    await waitForDelay(POLL_INTERVAL_MS);
    result = await readResult();
  }
  return result;
}
