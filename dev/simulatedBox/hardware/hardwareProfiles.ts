import type { BoxProfile } from '../boxProfiles';

export interface SimulatedDisk {
  mountPoint: string;
  source: string;
  totalGb: number;
  freeGb: number;
}

/** The readings are those at the start; `advanceReadings` varies them around these values. */
export interface HardwareProfile {
  productName: string;
  cpuChipName: 'k10temp' | 'acpitz';
  cpuTemperatureC: number;
  gpuTemperatureC: number;
  gpuBusyPct: number;
  loadAverages: [number, number, number];
  memoryTotalGib: number;
  memoryUsedGib: number;
  homeDisk: SimulatedDisk;
  libraryDisk: SimulatedDisk;
  tvConnectorName: string;
  isWired: boolean;
  /** The files that never change. */
  staticFiles: Record<string, string>;
}

export const HARDWARE_PROFILES: Record<BoxProfile['kind'], HardwareProfile> = {
  'desktop-pc': {
    productName: 'Living Room PC',
    cpuChipName: 'k10temp',
    cpuTemperatureC: 64,
    gpuTemperatureC: 58,
    gpuBusyPct: 72,
    loadAverages: [2.41, 1.98, 1.2],
    memoryTotalGib: 32,
    memoryUsedGib: 9.8,
    homeDisk: { mountPoint: '/var/home', source: '/dev/nvme0n1p3', totalGb: 1000, freeGb: 412 },
    libraryDisk: {
      mountPoint: '/var/mnt/games',
      source: '/dev/nvme1n1p1',
      totalGb: 2000,
      freeGb: 640,
    },
    tvConnectorName: 'HDMI-A-1',
    isWired: true,
    staticFiles: {
      '/sys/class/drm/card0-DP-1/status': 'disconnected',
      '/sys/class/drm/card0-DP-1/enabled': 'disabled',
    },
  },
  handheld: {
    productName: 'Galileo',
    cpuChipName: 'acpitz',
    cpuTemperatureC: 52,
    gpuTemperatureC: 49,
    gpuBusyPct: 24,
    loadAverages: [0.92, 0.81, 0.66],
    memoryTotalGib: 16,
    memoryUsedGib: 5.2,
    homeDisk: { mountPoint: '/home', source: '/dev/nvme0n1p8', totalGb: 512, freeGb: 203 },
    libraryDisk: {
      mountPoint: '/run/media/deck/SD512',
      source: '/dev/mmcblk0p1',
      totalGb: 512,
      freeGb: 38,
    },
    tvConnectorName: 'DP-1',
    isWired: false,
    staticFiles: {
      '/sys/class/drm/card0-eDP-1/status': 'connected',
      '/sys/class/drm/card0-eDP-1/enabled': 'disabled',
      '/sys/class/power_supply/ACAD/type': 'Mains',
      '/sys/class/power_supply/BAT1/type': 'Battery',
      '/sys/class/power_supply/BAT1/uevent':
        'POWER_SUPPLY_STATUS=Charging\nPOWER_SUPPLY_PRESENT=1\nPOWER_SUPPLY_CAPACITY=82',
      '/sys/firmware/acpi/platform_profile': 'balanced',
    },
  },
};
