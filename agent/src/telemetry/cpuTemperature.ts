import type { LinuxHost } from '../host/linuxHost.types';
import { listSysfsPaths, readAttributeSync, readTemperatureC } from './sysfs';

const CPU_CHIP_PATTERN = /^(k10temp|zenpower|coretemp)$/;
// In order of preference. Tctl includes a fan-control offset on the processors that report Tdie.
const CPU_SENSOR_LABELS = ['Tdie', 'Tctl', 'Package id 0', 'Physical id 0'];
const ACPI_CHIP_PATTERN = /^acpitz(_0)?$/;
const STEAM_DECK_PRODUCT_PATTERN = /^(Jupiter|Galileo)$/;

export async function readCpuTemperatureC(host: LinuxHost): Promise<number | null> {
  const sensorPath = findCpuChipSensor(host) ?? findSteamDeckSensor(host) ?? findPackageZone(host);
  return sensorPath ? readTemperatureC(host, sensorPath) : null;
}

/** Selects by name, because the hwmon index depends on the order in which the drivers loaded. */
function findChip(host: LinuxHost, namePattern: RegExp): string | undefined {
  return listSysfsPaths(host, '/sys/class/hwmon').find((chip) =>
    namePattern.test(readAttributeSync(host, `${chip}/name`) ?? ''),
  );
}

function findCpuChipSensor(host: LinuxHost): string | undefined {
  const chip = findChip(host, CPU_CHIP_PATTERN);
  if (!chip) return undefined;

  const sensorPathsByLabel = new Map(
    listSysfsPaths(host, chip, /^temp\d_label$/).map((labelPath) => [
      readAttributeSync(host, labelPath),
      labelPath.replace(/label$/, 'input'),
    ]),
  );
  return CPU_SENSOR_LABELS.map((label) => sensorPathsByLabel.get(label)).find(Boolean);
}

/** The ACPI zone measures the CPU on a Steam Deck. On other boards it can be a constant. */
function findSteamDeckSensor(host: LinuxHost): string | undefined {
  const productName = readAttributeSync(host, '/sys/class/dmi/id/product_name');
  if (!STEAM_DECK_PRODUCT_PATTERN.test(productName ?? '')) return undefined;
  const chip = findChip(host, ACPI_CHIP_PATTERN);
  return chip && `${chip}/temp1_input`;
}

function findPackageZone(host: LinuxHost): string | undefined {
  const zone = listSysfsPaths(host, '/sys/class/thermal', /^thermal_zone\d+$/).find(
    (path) => readAttributeSync(host, `${path}/type`) === 'x86_pkg_temp',
  );
  return zone && `${zone}/temp`;
}
