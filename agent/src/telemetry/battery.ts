import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';
import { listSysfsPaths, parseInteger, readAttribute, readAttributeSync } from './sysfs';

interface BatteryReading {
  chargePct: number;
  isCharging: boolean;
}

/** Reads the first battery that powers the box itself. */
export async function readBattery(host: LinuxHost): Promise<BatteryReading | null> {
  const readings = await Promise.all(
    listSysfsPaths(host, '/sys/class/power_supply')
      .filter((supply) => readAttributeSync(host, `${supply}/type`) === 'Battery')
      .map((supply) => readSystemBattery(host, supply)),
  );
  return readings.find((reading) => reading !== null) ?? null;
}

async function readSystemBattery(host: LinuxHost, supply: string): Promise<BatteryReading | null> {
  // The scope comes first, because reading a controller's uevent can query it over Bluetooth.
  if ((await readAttribute(host, `${supply}/scope`)) === 'Device') return null;

  const properties = parseAssignments((await readAttribute(host, `${supply}/uevent`)) ?? '', '\n');
  const capacityPct = parseInteger(properties.POWER_SUPPLY_CAPACITY);
  if (properties.POWER_SUPPLY_PRESENT === '0' || capacityPct === null) return null;
  return {
    // Some firmware reports a charge above the last full one.
    chargePct: Math.min(capacityPct, 100),
    isCharging: properties.POWER_SUPPLY_STATUS === 'Charging',
  };
}
