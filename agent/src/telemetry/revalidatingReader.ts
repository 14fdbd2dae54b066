import { waitForDelay } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';

// The app's poll interval is 1 to 10 s, so each poll refreshes the result for the next one.
const MIN_REFRESH_AGE_MS = 500;
const MAX_RESULT_AGE_MS = 12_000;
// Starting a child process blocks the event loop, so the response is sent first.
const REFRESH_DELAY_MS = 20;

/**
 * Stale-while-revalidate for a slow read that never rejects: a call resolves to the previous result
 * for its arguments and refreshes it in the background. Without a recent result it waits for one.
 */
export function createRevalidatingReader<Arguments extends string[], Result>(
  host: Pick<LinuxHost, 'getTimeMs'>,
  readSource: (...sourceArguments: Arguments) => Promise<Result>,
): (...sourceArguments: Arguments) => Promise<Result> {
  const entries = new Map<string, { result: Result; requestedAtMs: number }>();

  return async (...sourceArguments) => {
    const nowMs = host.getTimeMs();
    for (const [entryKey, { requestedAtMs }] of entries) {
      const ageMs = nowMs - requestedAtMs;
      if (ageMs < 0 || ageMs > MAX_RESULT_AGE_MS) entries.delete(entryKey);
    }

    const key = sourceArguments.join('\0');
    const entry = entries.get(key);
    if (!entry) {
      const result = await readSource(...sourceArguments);
      entries.set(key, { result, requestedAtMs: nowMs });
      return result;
    }
    if (nowMs - entry.requestedAtMs >= MIN_REFRESH_AGE_MS) {
      entry.requestedAtMs = nowMs;
      void waitForDelay(REFRESH_DELAY_MS).then(async () => {
        entry.result = await readSource(...sourceArguments);
      });
    }
    return entry.result;
  };
}
