import type { ControllerBattery } from '@armrest/shared';
import { readHostFile } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';
import { listSysfsPaths, parseInteger } from '../telemetry/sysfs';

const LOW_BATTERY_PERCENT = 20;
const LEVEL_BY_CAPACITY_LEVEL: Partial<Record<string, ControllerBattery['level']>> = {
  Critical: 'low',
  Low: 'low',
  Normal: 'normal',
  High: 'normal',
  Full: 'full',
};

/** Reads the power supply that the driver of the input device `sysfsPath` has registered. */
export async function readKernelBattery(
  host: LinuxHost,
  sysfsPath: string,
): Promise<ControllerBattery | null> {
  const [supplyPath] = listSysfsPaths(host, `/sys${sysfsPath}/device/power_supply`);
  if (!supplyPath) return null;

  const fields = parseAssignments((await readHostFile(host, `${supplyPath}/uevent`)) ?? '', '\n');
  const { POWER_SUPPLY_STATUS: status, POWER_SUPPLY_CAPACITY_LEVEL: capacityLevel = '' } = fields;
  const isCharging = status === 'Charging';
  const percent = parseInteger(fields.POWER_SUPPLY_CAPACITY);
  // Until a DualSense sends its first report, its status is unknown and its capacity a false 100.
  if (percent !== null) return status === 'Unknown' ? null : buildBattery(percent, isCharging);

  const level = LEVEL_BY_CAPACITY_LEVEL[capacityLevel];
  return level ? { percent: null, level, isCharging } : null;
}

export function buildBattery(percent: number, isCharging = false): ControllerBattery {
  if (percent <= LOW_BATTERY_PERCENT) return { percent, level: 'low', isCharging };
  return { percent, level: percent < 100 ? 'normal' : 'full', isCharging };
}
