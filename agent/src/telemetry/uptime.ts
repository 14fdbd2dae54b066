import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseInteger } from './sysfs';

export function readUptimeS(host: LinuxHost): number | null {
  return parseInteger(readHostFileSync(host, '/proc/uptime')?.split('.')[0]);
}
