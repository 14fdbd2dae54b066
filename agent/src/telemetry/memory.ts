import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseInteger } from './sysfs';

const KIB_PER_MIB = 1024;

interface MemoryUsage {
  usedMb: number;
  totalMb: number;
}

/** Reclaimable cache does not count as used, as in `free`. */
export function readMemoryUsage(host: LinuxHost): MemoryUsage | null {
  const meminfo = readHostFileSync(host, '/proc/meminfo') ?? '';
  const totalKib = parseInteger(/^MemTotal: +(\d+) kB$/m.exec(meminfo)?.[1]);
  const availableKib = parseInteger(/^MemAvailable: +(\d+) kB$/m.exec(meminfo)?.[1]);
  if (totalKib === null || availableKib === null) return null;
  return {
    usedMb: Math.round((totalKib - availableKib) / KIB_PER_MIB),
    totalMb: Math.round(totalKib / KIB_PER_MIB),
  };
}
