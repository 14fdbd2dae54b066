import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';
import { listSysfsPaths, parseInteger, readAttribute, readAttributeSync } from './sysfs';

const MICROVOLTS_PER_VOLT = 1e6;

interface BatteryReading {
  chargePct: number;
  isCharging: boolean;
}

interface SystemBattery extends BatteryReading {
  /** In µWh. Null when the driver reports only a percentage. */
  fullEnergy: number | null;
}

/**
 * Combines the batteries that power the box itself, weighted by their energy when full. Resolves to
 * null when there is none, and rejects when one has no readable charge.
 */
export async function readBattery(host: LinuxHost): Promise<BatteryReading | null> {
  const supplies = await Promise.all(
    listSysfsPaths(host, '/sys/class/power_supply')
      .filter((supply) => readAttributeSync(host, `${supply}/type`) === 'Battery')
      .map((supply) => readSystemBattery(host, supply)),
  );
  const batteries = supplies.filter((battery) => battery !== null);
  if (batteries.length === 0) return null;

  return {
    chargePct: Math.round(computeCombinedChargePct(batteries)),
    isCharging: batteries.some(({ isCharging }) => isCharging),
  };
}

function computeCombinedChargePct(batteries: SystemBattery[]): number {
  const areEnergiesKnown = batteries.every(({ fullEnergy }) => fullEnergy);
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { chargePct, fullEnergy } of batteries) {
    const weight = areEnergiesKnown && fullEnergy ? fullEnergy : 1;
    weightedSum += chargePct * weight;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Resolves to null for a peripheral's battery and for an empty battery bay. */
async function readSystemBattery(host: LinuxHost, supply: string): Promise<SystemBattery | null> {
  // The scope comes first, because reading a controller's uevent can query it over Bluetooth.
  if ((await readAttribute(host, `${supply}/scope`)) === 'Device') return null;

  const properties = parseAssignments((await readAttribute(host, `${supply}/uevent`)) ?? '', '\n');
  if (properties.POWER_SUPPLY_PRESENT === '0') return null;

  // A driver reports energy (µWh) or charge (µAh), and can omit the percentage.
  const getValue = (name: string) => parseInteger(properties[`POWER_SUPPLY_${name}`]);
  const chargePct =
    getValue('CAPACITY') ??
    computePercentage(getValue('ENERGY_NOW'), getValue('ENERGY_FULL')) ??
    computePercentage(getValue('CHARGE_NOW'), getValue('CHARGE_FULL'));
  if (chargePct === null) throw new Error(`Battery reports no charge: supply=${supply}`);

  const voltage = getValue('VOLTAGE_MIN_DESIGN') ?? getValue('VOLTAGE_NOW');
  return {
    // Some firmware reports a charge above the last full one.
    chargePct: Math.min(chargePct, 100),
    isCharging: properties.POWER_SUPPLY_STATUS === 'Charging',
    fullEnergy: getValue('ENERGY_FULL') ?? computeEnergy(getValue('CHARGE_FULL'), voltage),
  };
}

function computePercentage(value: number | null, fullValue: number | null): number | null {
  return value !== null && fullValue ? (100 * value) / fullValue : null;
}

/** Converts `charge` in µAh at `voltage` in µV to µWh. */
function computeEnergy(charge: number | null, voltage: number | null): number | null {
  return charge && voltage ? (charge * voltage) / MICROVOLTS_PER_VOLT : null;
}
