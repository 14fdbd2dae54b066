import pTimeout from 'p-timeout';

export { TimeoutError } from 'p-timeout';

/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. */
export function raceWithTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  operationName: string,
): Promise<T> {
  const message = `${operationName} timed out: timeoutMs=${timeoutMs}`;
  return pTimeout(promise, { milliseconds: timeoutMs, message });
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

interface PollOptions {
  timeoutMs: number;
  intervalMs?: number;
  signal?: AbortSignal;
}

/**
 * Resolves to the first truthy result of `readResult`, or to its last result after `timeoutMs`.
 * Rejects once `signal` has aborted. p-wait-for does not fit, because it rejects with
 * `signal.reason`, which React Native's `AbortController` leaves undefined.
 */
export async function pollUntil<T>(
  readResult: () => T | Promise<T>,
  { timeoutMs, intervalMs = 100, signal }: PollOptions,
): Promise<T> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!signal?.aborted) {
    const result = await readResult();
    if (result || performance.now() >= deadlineMs) return result;
    await waitForDelay(intervalMs);
  }
  throw new Error(`Polling was aborted: timeoutMs=${timeoutMs}`);
}

/** Returns a function that runs `startCall`, or joins the pending call that has the same `key`. */
export function createCallDeduplicator<Key, Result = void>(): (
  key: Key,
  startCall: () => Promise<Result>,
) => Promise<Result> {
  const pendingCalls = new Map<Key, Promise<Result>>();

  return function startOrJoinCall(key, startCall) {
    const call = pendingCalls.get(key) ?? startCall().finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
