import type { LinuxHost } from '../host/linuxHost.types';
import { listSysfsPaths, readAttributeSync, readTemperatureC } from './sysfs';

const CPU_CHIP_PATTERN = /^(k10temp|zenpower|coretemp)$/;
// In order of preference. Tctl includes a fan-control offset on the processors that report Tdie.
// coretemp has no package sensor on some processors, and k10temp's only sensor can lack a label.
const CPU_LABEL_PATTERNS = [/^Tdie$/, /^Tctl$/, /^(Package|Physical) id \d+$/, /^Core \d+$/, /^$/];
const ACPI_CHIP_PATTERN = /^acpitz(_0)?$/;
const STEAM_DECK_PRODUCT_PATTERN = /^(Jupiter|Galileo)$/;

/** Reads the hottest sensor of the most accurate kind that gives a value. */
export async function readCpuTemperatureC(host: LinuxHost): Promise<number | null> {
  for (const listSensors of [listCpuChipSensors, listSteamDeckSensors, listPackageZones]) {
    const readings = await Promise.all(
      listSensors(host).map((path) => readTemperatureC(host, path)),
    );
    const temperaturesC = readings.filter((reading) => reading !== null);
    if (temperaturesC.length > 0) return Math.max(...temperaturesC);
  }
  return null;
}

/** Selects by name, because the hwmon index depends on the order in which the drivers loaded. */
function listChipSensors(host: LinuxHost, chipNamePattern: RegExp): string[] {
  return listSysfsPaths(host, '/sys/class/hwmon')
    .filter((chip) => chipNamePattern.test(readAttributeSync(host, `${chip}/name`) ?? ''))
    .flatMap((chip) => listSysfsPaths(host, chip, /^temp\d+_input$/));
}

function listCpuChipSensors(host: LinuxHost): string[] {
  const sensors = listChipSensors(host, CPU_CHIP_PATTERN).map((path) => ({
    path,
    label: readAttributeSync(host, path.replace(/input$/, 'label')) ?? '',
  }));
  const sensorGroups = CPU_LABEL_PATTERNS.map((pattern) =>
    sensors.filter(({ label }) => pattern.test(label)).map(({ path }) => path),
  );
  return sensorGroups.find((paths) => paths.length > 0) ?? [];
}

/** The ACPI zone measures the CPU on a Steam Deck. On other boards it can be a constant. */
function listSteamDeckSensors(host: LinuxHost): string[] {
  const productName = readAttributeSync(host, '/sys/class/dmi/id/product_name') ?? '';
  return STEAM_DECK_PRODUCT_PATTERN.test(productName)
    ? listChipSensors(host, ACPI_CHIP_PATTERN)
    : [];
}

function listPackageZones(host: LinuxHost): string[] {
  return listSysfsPaths(host, '/sys/class/thermal', /^thermal_zone\d+$/)
    .filter((zone) => readAttributeSync(host, `${zone}/type`) === 'x86_pkg_temp')
    .map((zone) => `${zone}/temp`);
}
