import type { HardwareProfile, SimulatedDisk } from './hardwareProfiles';

export const CPU_SENSOR_DIRECTORY = '/sys/class/hwmon/hwmon0';
export const INTEGRATED_GPU_DIRECTORY = '/sys/class/drm/card1/device';

const KIB_PER_GIB = 1024 * 1024;

/** File contents by path, without the final newline. */
export type KernelFiles = Record<string, string | number>;

// A desktop Ryzen also has an integrated GPU, which idles while a card drives the TV.
const DESKTOP_RYZEN_FILES: KernelFiles = {
  [`${CPU_SENSOR_DIRECTORY}/temp1_label`]: 'Tctl',
  [`${INTEGRATED_GPU_DIRECTORY}/mem_info_vram_total`]: 512 * 1024 * 1024,
  [`${INTEGRATED_GPU_DIRECTORY}/gpu_busy_percent`]: 0,
  [`${INTEGRATED_GPU_DIRECTORY}/hwmon/hwmon2/temp1_input`]: 38_000,
};

/** An irregular but repeatable curve between -1 and 1, which is 0 at step 0. */
export function computeVariation(stepIndex: number, periodSteps: number): number {
  const angle = (2 * Math.PI * stepIndex) / periodSteps;
  return 0.7 * Math.sin(angle) + 0.3 * Math.sin(angle * 3.7);
}

export function buildProcFiles(
  hardware: HardwareProfile,
  stepIndex: number,
  bootedAtMs: number,
): KernelFiles {
  const [oneMinuteLoad, ...longerLoads] = hardware.loadAverages;
  const loads = [oneMinuteLoad * (1 + 0.3 * computeVariation(stepIndex, 47)), ...longerLoads];
  const usedGib = hardware.memoryUsedGib + 0.3 * computeVariation(stepIndex, 150);
  const totalKib = hardware.memoryTotalGib * KIB_PER_GIB;
  const availableKib = totalKib - Math.round(usedGib * KIB_PER_GIB);
  return {
    '/proc/loadavg': `${loads.map((load) => load.toFixed(2)).join(' ')} 2/1184 48213`,
    '/proc/meminfo': `MemTotal:       ${totalKib} kB\nMemAvailable:   ${availableKib} kB`,
    '/proc/stat': `btime ${Math.floor(bootedAtMs / 1000)}`,
    '/proc/uptime': `${((Date.now() - bootedAtMs) / 1000).toFixed(2)} 0.00`,
  };
}

export function buildCpuSensorFiles(hardware: HardwareProfile, stepIndex: number): KernelFiles {
  const cpuTemperatureC = hardware.cpuTemperatureC + 4 * computeVariation(stepIndex, 83);
  return {
    [`${CPU_SENSOR_DIRECTORY}/name`]: hardware.cpuChipName,
    [`${CPU_SENSOR_DIRECTORY}/temp1_input`]: Math.round(cpuTemperatureC * 1000),
    ...(hardware.cpuChipName === 'k10temp' && DESKTOP_RYZEN_FILES),
  };
}

export function buildMountInfo(disks: SimulatedDisk[]): string {
  const diskLines = disks.map(
    ({ mountPoint, source }, index) =>
      `${index + 3} 2 259:${index} / ${mountPoint.replaceAll(' ', '\\040')} rw - ext4 ${source} rw`,
  );
  return ['2 1 0:38 / / ro - overlay composefs ro', ...diskLines].join('\n');
}
