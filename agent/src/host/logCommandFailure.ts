import type { LinuxHost } from './linuxHost.types';
import { logError } from './logEvent';

const REPEAT_INTERVAL_MS = 60_000;

const logTimesByHost = new WeakMap<LinuxHost, Map<string, number>>();

/**
 * Logs `cause` at error priority. The same `cause` is logged once per `REPEAT_INTERVAL_MS`, so a
 * command that fails at every poll cannot fill the journal.
 */
export function logCommandFailure(host: LinuxHost, cause: string): void {
  const logTimesMs = logTimesByHost.get(host) ?? new Map<string, number>();
  logTimesByHost.set(host, logTimesMs);
  for (const [loggedCause, loggedAtMs] of logTimesMs) {
    if (performance.now() - loggedAtMs >= REPEAT_INTERVAL_MS) logTimesMs.delete(loggedCause);
  }
  if (logTimesMs.has(cause)) return;
  logTimesMs.set(cause, performance.now());
  logError(host, 'Operation failed', { cause });
}
