import type { LinuxHost } from '../host/linuxHost.types';
import { readAttributeSync } from './sysfs';
import { readUptimeS } from './uptime';

export function readBootId(host: LinuxHost): string | null {
  return readAttributeSync(host, '/proc/sys/kernel/random/boot_id');
}

/** An ISO 8601 time. It is the current time when the uptime is unreadable. */
export function readBootedAt(host: LinuxHost): string {
  return new Date(host.getTimeMs() - (readUptimeS(host) ?? 0) * 1000).toISOString();
}
