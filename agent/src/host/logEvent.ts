import type { LinuxHost } from './linuxHost.types';

type LogHost = Pick<LinuxHost, 'writeLogLine'>;
type LogFields = Record<string, unknown>;

export function logEvent(host: LogHost, message: string, fields: LogFields): void {
  host.writeLogLine(formatLogLine(message, fields));
}

/** Logs at the priority that the app's "errors only" filter keeps. */
export function logError(host: LogHost, message: string, fields: LogFields): void {
  host.writeLogLine(formatLogLine(message, fields), 'error');
}

/** Values are JSON-encoded, so a device name cannot forge a second line. */
function formatLogLine(message: string, fields: LogFields): string {
  const pairs = Object.entries(fields).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return `${message}: ${pairs.join(' ')}`;
}
