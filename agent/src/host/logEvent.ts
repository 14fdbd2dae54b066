import type { LinuxHost } from './linuxHost.types';

type LogHost = Pick<LinuxHost, 'writeLogLine'>;
type LogFields = Record<string, unknown>;

const REPEAT_INTERVAL_MS = 60_000;

const logTimesByHost = new WeakMap<LogHost, Map<string, number>>();

export function logEvent(host: LogHost, message: string, fields: LogFields): void {
  host.writeLogLine(formatLogLine(message, fields));
}

/** Names the phone that caused the event. `requester` is undefined when the agent itself did. */
export function logRequest(
  host: LogHost,
  requester: { id: string; name: string } | undefined,
  message: string,
  fields: LogFields = {},
): void {
  const { id: deviceId = null, name: deviceName = null } = requester ?? {};
  logEvent(host, message, { ...fields, deviceId, deviceName });
}

/** Logs at the priority that the app's "errors only" filter keeps. */
export function logError(host: LogHost, message: string, fields: LogFields): void {
  host.writeLogLine(formatLogLine(message, fields), 'error');
}

/**
 * Logs `cause` at error priority. The same `cause` is logged once per `REPEAT_INTERVAL_MS`, so an
 * operation that fails at every poll cannot fill the journal.
 */
export function logOperationFailure(host: LogHost, cause: string): void {
  const logTimesMs = logTimesByHost.get(host) ?? new Map<string, number>();
  logTimesByHost.set(host, logTimesMs);
  for (const [loggedCause, loggedAtMs] of logTimesMs) {
    if (performance.now() - loggedAtMs >= REPEAT_INTERVAL_MS) logTimesMs.delete(loggedCause);
  }
  if (logTimesMs.has(cause)) return;
  logTimesMs.set(cause, performance.now());
  logError(host, 'Operation failed', { cause });
}

/** Values are JSON-encoded, so a device name cannot forge a second line. */
function formatLogLine(message: string, fields: LogFields): string {
  const pairs = Object.entries(fields).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return `${message}: ${pairs.join(' ')}`;
}
