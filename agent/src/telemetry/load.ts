import type { Telemetry } from '@armrest/shared';
import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

const LOAD_AVERAGES_PATTERN = /^(\d+\.\d+) (\d+\.\d+) (\d+\.\d+) /;

export function readLoadAverages(host: LinuxHost): Telemetry['load'] {
  const match = LOAD_AVERAGES_PATTERN.exec(readHostFileSync(host, '/proc/loadavg') ?? '');
  return match && [Number(match[1]), Number(match[2]), Number(match[3])];
}
