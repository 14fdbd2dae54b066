import type { LinuxHost } from './linuxHost.types';

/** Writes one log line. Values are JSON-encoded, so a device name cannot forge a second line. */
export function logEvent(
  host: Pick<LinuxHost, 'writeLogLine'>,
  message: string,
  fields: Record<string, unknown>,
): void {
  const pairs = Object.entries(fields).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  host.writeLogLine(`${message}: ${pairs.join(' ')}`);
}
