import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readBattery } from './battery';
import { readCpuTemperatureC } from './cpuTemperature';
import { createDiskReader } from './disks';
import { readGpu } from './gpu';
import { createGuardedReader } from './guardedReader';
import { readPowerProfile } from './powerProfile';

type HardwareReading = Pick<
  Telemetry,
  'cpuTempC' | 'gpuTempC' | 'gpuBusyPct' | 'disks' | 'batteryPct' | 'isCharging' | 'powerProfile'
>;

/** Each source has its own timeout, so one that hangs leaves the others intact. */
export function createHardwareReader(context: AgentContext): () => Promise<HardwareReading> {
  const { host, steamLibrary } = context;
  const guarded = {
    readCpuTemperatureC: createGuardedReader(() => readCpuTemperatureC(host)),
    readGpu: createGuardedReader(() => readGpu(host)),
    readBattery: createGuardedReader(() => readBattery(host)),
    readPowerProfile: createGuardedReader(() => readPowerProfile(host)),
    listLibraryDirectories: createGuardedReader(() => steamLibrary.listLibraryDirectories()),
  };
  const readDisks = createDiskReader(host);

  return async () => {
    const [cpuTempC, gpu, battery, powerProfile, disks] = await Promise.all([
      guarded.readCpuTemperatureC(),
      guarded.readGpu(),
      guarded.readBattery(),
      guarded.readPowerProfile(),
      guarded.listLibraryDirectories().then((directories) => readDisks(directories ?? [])),
    ]);
    return {
      cpuTempC,
      gpuTempC: gpu?.temperatureC ?? null,
      gpuBusyPct: gpu?.busyPct ?? null,
      disks: disks.length > 0 ? disks : null,
      batteryPct: battery?.chargePct ?? null,
      isCharging: battery?.isCharging ?? null,
      powerProfile,
    };
  };
}
