import { setTimeout as waitForRealDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Resolves when `condition` holds. It uses real timers, also while Jest's fake timers are on. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineS = process.uptime() + timeoutMs / 1000;
  while (!(await condition())) {
    if (process.uptime() > deadlineS) {
      throw new Error(
        `Condition was not met: timeoutMs=${timeoutMs} condition=${String(condition)}`,
      );
    }
    await waitForRealDelay(POLL_INTERVAL_MS);
  }
}
