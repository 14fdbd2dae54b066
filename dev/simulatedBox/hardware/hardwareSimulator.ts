import { EventEmitter, once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import type { FilesystemUsage } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';
import {
  buildCpuSensorFiles,
  buildMountInfo,
  buildProcFiles,
  CPU_SENSOR_DIRECTORY,
  INTEGRATED_GPU_DIRECTORY,
  type KernelFiles,
} from './hardwareFiles';
import { HARDWARE_PROFILES, type HardwareProfile, type SimulatedDisk } from './hardwareProfiles';
import {
  buildGpuFiles,
  computeGpuLoad,
  GPU_DEVICE_DIRECTORY,
  runNvidiaSmi,
  type GpuDriver,
} from './simulatedGpu';

const BYTES_PER_GB = 1e9;
const NEARLY_FULL_FREE_GB = 0.05;

/** The /proc and /sys files and the filesystems of a simulated box. */
export class HardwareSimulator {
  /** Deleting a file frees no space, as when a btrfs snapshot still holds its blocks. */
  retainsDeletedFiles = false;

  private readonly hardware: HardwareProfile;
  private readonly homeDisk: SimulatedDisk;
  private readonly disks: SimulatedDisk[];
  private readonly hungMountPoints = new Set<string>();
  /** Emits the path of a mount point when it is no longer hung. */
  private readonly mountRecoveries = new EventEmitter();
  private readonly switches = {
    isCableUnplugged: false,
    isConnectorDisabled: false,
    areSensorsMissing: false,
    isWakeOnLanEnabled: false,
  };
  private gpuDriver: GpuDriver = 'amdgpu';
  private stepIndex = 0;

  constructor(private readonly machine: SimulatedMachine) {
    this.hardware = HARDWARE_PROFILES[machine.profile.kind];
    this.homeDisk = { ...this.hardware.homeDisk };
    this.disks = [this.homeDisk, this.hardware.libraryDisk];

    this.writeFiles({
      ...this.hardware.staticFiles,
      '/sys/class/dmi/id/product_name': this.hardware.productName,
    });
    this.writeMounts();
    this.writeReadings();
    this.writeConnector();
    this.setWakeOnLanEnabled(this.hardware.isWired);
    // A compositor enables each connected output when it starts.
    machine.on('sessionChanged', (session) => {
      if (session !== 'unknown') this.setConnectorDisabled(false);
    });
  }

  get isWakeOnLanEnabled(): boolean {
    return this.switches.isWakeOnLanEnabled;
  }

  async readFilesystemUsage(mountPoint: string): Promise<FilesystemUsage> {
    if (this.hungMountPoints.has(mountPoint)) await once(this.mountRecoveries, mountPoint);

    const disk = this.disks.find((candidate) => candidate.mountPoint === mountPoint);
    if (!disk) throw new Error(`No simulated disk is mounted: mountPoint=${mountPoint}`);
    this.releaseDeletedFiles(disk);
    return {
      usedBytes: (disk.totalGb - disk.freeGb) * BYTES_PER_GB,
      availableBytes: disk.freeGb * BYTES_PER_GB,
    };
  }

  /** Advances the readings by one second, and derives the uptime from `machine.bootedAtMs`. */
  advanceReadings(): void {
    this.stepIndex += 1;
    this.writeReadings();
  }

  /** The agent reports the disk once it holds a Steam library. */
  addDisk(mountPoint: string): void {
    const source = `/dev/nvme${this.disks.length}n1p1`;
    this.disks.push({ mountPoint, source, totalGb: 1000, freeGb: 750 });
    this.writeMounts();
  }

  setCableUnplugged(isUnplugged: boolean): void {
    this.switches.isCableUnplugged = isUnplugged;
    this.writeConnector();
  }

  setConnectorDisabled(isDisabled: boolean): void {
    this.switches.isConnectorDisabled = isDisabled;
    this.writeConnector();
  }

  setHomeNearlyFull(isNearlyFull: boolean): void {
    this.homeDisk.freeGb = isNearlyFull ? NEARLY_FULL_FREE_GB : this.hardware.homeDisk.freeGb;
  }

  setHomeFreeGb(freeGb: number): void {
    this.homeDisk.freeGb = freeGb;
  }

  setMountHung(isHung: boolean, mountPoint = this.hardware.libraryDisk.mountPoint): void {
    if (isHung) {
      this.hungMountPoints.add(mountPoint);
      return;
    }
    this.hungMountPoints.delete(mountPoint);
    this.mountRecoveries.emit(mountPoint);
  }

  setSensorsMissing(areMissing: boolean): void {
    this.switches.areSensorsMissing = areMissing;
    this.machine.removePath(CPU_SENSOR_DIRECTORY);
    this.machine.removePath(INTEGRATED_GPU_DIRECTORY);
    this.machine.removePath(GPU_DEVICE_DIRECTORY);
    this.writeReadings();
  }

  /** Replaces the card that drives the TV. */
  setGpuDriver(driver: GpuDriver): void {
    this.gpuDriver = driver;
    this.machine.installProgram('nvidia-smi', (programArguments) =>
      runNvidiaSmi(programArguments, driver, computeGpuLoad(this.hardware, this.stepIndex)),
    );
    this.machine.removePath(GPU_DEVICE_DIRECTORY);
    this.writeReadings();
  }

  setWakeOnLanEnabled(isEnabled: boolean): void {
    this.switches.isWakeOnLanEnabled = isEnabled;
    const directory = `/sys/class/net/${this.machine.profile.interfaceName}`;
    this.writeFiles({ [`${directory}/device/power/wakeup`]: isEnabled ? 'enabled' : 'disabled' });
    if (this.hardware.isWired) return;

    this.writeFiles({ [`${directory}/phy80211/name`]: 'phy0' });
    this.machine.installProgram('iw', () => ({
      stdout: isEnabled
        ? 'WoWLAN is enabled:\n * wake up on magic packet\n'
        : 'WoWLAN is disabled.\n',
    }));
  }

  private releaseDeletedFiles(disk: SimulatedDisk): void {
    const { allocatedBytesByPath } = this.machine;
    for (const [path, sizeBytes] of allocatedBytesByPath) {
      if (!path.startsWith(disk.mountPoint) || existsSync(this.machine.resolvePath(path))) continue;
      allocatedBytesByPath.delete(path);
      if (!this.retainsDeletedFiles) disk.freeGb += sizeBytes / BYTES_PER_GB;
    }
  }

  private writeReadings(): void {
    this.writeFiles(buildProcFiles(this.hardware, this.stepIndex, this.machine.bootedAtMs));
    if (this.switches.areSensorsMissing) return;
    this.writeFiles(buildCpuSensorFiles(this.hardware, this.stepIndex));
    this.writeFiles(buildGpuFiles(this.gpuDriver, computeGpuLoad(this.hardware, this.stepIndex)));
  }

  private writeMounts(): void {
    this.writeFiles({ '/proc/self/mountinfo': buildMountInfo(this.disks) });
  }

  private writeConnector(): void {
    const { isCableUnplugged, isConnectorDisabled } = this.switches;
    const directory = `/sys/class/drm/card0-${this.hardware.tvConnectorName}`;
    this.writeFiles({
      [`${directory}/status`]: isCableUnplugged ? 'disconnected' : 'connected',
      [`${directory}/enabled`]: isCableUnplugged || isConnectorDisabled ? 'disabled' : 'enabled',
    });
  }

  /** Replaces each file atomically: the agent reads on other threads and must not see it empty. */
  private writeFiles(files: KernelFiles): void {
    for (const [path, content] of Object.entries(files)) {
      this.machine.writeFile(`${path}.tmp`, `${content}\n`);
      renameSync(this.machine.resolvePath(`${path}.tmp`), this.machine.resolvePath(path));
    }
  }
}
