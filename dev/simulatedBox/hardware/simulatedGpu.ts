import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { computeVariation, type KernelFiles } from './hardwareFiles';
import type { HardwareProfile } from './hardwareProfiles';

export const GPU_DEVICE_DIRECTORY = '/sys/class/drm/card0/device';

const PCI_ADDRESS = '0000:03:00.0';

/** `outdated-nvidia` is the state between an update of the driver and the next boot. */
export type GpuDriver = 'amdgpu' | 'xe' | 'nvidia' | 'outdated-nvidia';

const DEVICE_IDS: Record<GpuDriver, string> = {
  amdgpu: 'DRIVER=amdgpu\nPCI_ID=1002:747E',
  xe: 'DRIVER=xe\nPCI_ID=8086:E20B',
  nvidia: 'DRIVER=nvidia\nPCI_ID=10DE:2786',
  'outdated-nvidia': 'DRIVER=nvidia\nPCI_ID=10DE:2786',
};

interface GpuLoad {
  temperatureC: number;
  busyPct: number;
}

export function computeGpuLoad(hardware: HardwareProfile, stepIndex: number): GpuLoad {
  return {
    temperatureC: Math.round(hardware.gpuTemperatureC + 3 * computeVariation(stepIndex, 101)),
    busyPct: Math.round(hardware.gpuBusyPct + 18 * computeVariation(stepIndex, 37)),
  };
}

export function buildGpuFiles(driver: GpuDriver, load: GpuLoad): KernelFiles {
  const attributes = {
    uevent: `${DEVICE_IDS[driver]}\nPCI_SLOT_NAME=${PCI_ADDRESS}`,
    'power/runtime_status': 'active',
    ...buildDriverAttributes(driver, load),
  };
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [`${GPU_DEVICE_DIRECTORY}/${name}`, value]),
  );
}

function buildDriverAttributes(driver: GpuDriver, { temperatureC, busyPct }: GpuLoad): KernelFiles {
  const millidegrees = temperatureC * 1000;
  if (driver === 'amdgpu') {
    return {
      vendor: '0x1002',
      gpu_busy_percent: busyPct,
      'hwmon/hwmon1/temp1_input': millidegrees,
    };
  }
  if (driver === 'xe') {
    return {
      vendor: '0x8086',
      'hwmon/hwmon1/temp2_input': millidegrees,
      // The sensor of the VRAM.
      'hwmon/hwmon1/temp3_input': millidegrees + 9000,
    };
  }
  return { vendor: '0x10de' };
}

/** nvidia-smi prints its errors on the standard output. */
export function runNvidiaSmi(
  programArguments: string[],
  driver: GpuDriver,
  { temperatureC, busyPct }: GpuLoad,
): Partial<ProgramResult> {
  if (driver === 'outdated-nvidia') {
    return { exitCode: 18, stdout: 'Failed to initialize NVML: Driver/library version mismatch\n' };
  }
  if (!programArguments.includes(`--id=${PCI_ADDRESS}`)) {
    return { exitCode: 6, stdout: 'No devices were found\n' };
  }
  return { stdout: `${temperatureC}, ${busyPct}\n` };
}
