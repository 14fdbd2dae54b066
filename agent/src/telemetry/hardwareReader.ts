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
  | 'cpuTempC'
  | 'gpuTempC'
  | 'gpuBusyPct'
  | 'disks'
  | 'unresponsiveDisks'
  | 'batteryPct'
  | 'isCharging'
  | 'powerProfile'
  | 'unknownReadings'
>;

/** Each source has its own timeout, so one that hangs leaves the others intact. */
export function createHardwareReader(context: AgentContext): () => Promise<HardwareReading> {
  const { host, steamLibrary } = context;
  const guarded = {
    readCpuTemperatureC: createGuardedReader(() => readCpuTemperatureC(host)),
    readGpu: guardOptionalSource(() => readGpu(host)),
    readBattery: guardOptionalSource(() => readBattery(host)),
    readPowerProfile: guardOptionalSource(() => readPowerProfile(host)),
    listLibraryDirectories: createGuardedReader(() => steamLibrary.listLibraryDirectories()),
  };
  const readDisks = createDiskReader(host);
  let libraryDirectories: string[] = [];

  async function readLibraryDisks() {
    // The list is a file in home, so the previous one applies while that filesystem hangs.
    libraryDirectories = (await guarded.listLibraryDirectories()) ?? libraryDirectories;
    return readDisks(libraryDirectories);
  }

  return async () => {
    const [cpuTempC, gpu, battery, powerProfile, { disks, unresponsiveDisks }] = await Promise.all([
      guarded.readCpuTemperatureC(),
      guarded.readGpu(),
      guarded.readBattery(),
      guarded.readPowerProfile(),
      readLibraryDisks(),
    ]);
    return {
      cpuTempC,
      gpuTempC: gpu?.value?.temperatureC ?? null,
      gpuBusyPct: gpu?.value?.busyPct ?? null,
      disks: disks.length > 0 ? disks : null,
      unresponsiveDisks,
      batteryPct: battery?.value?.chargePct ?? null,
      isCharging: battery?.value?.isCharging ?? null,
      powerProfile: powerProfile?.value ?? null,
      unknownReadings: Object.entries({ gpu, battery, powerProfile })
        .filter(([, result]) => result === null)
        .map(([name]) => name),
    };
  };
}

/** The result is null when the read fails, and its `value` is null when the hardware is absent. */
function guardOptionalSource<Value>(
  readSource: () => Promise<Value | null>,
): () => Promise<{ value: Value | null } | null> {
  return createGuardedReader(async () => ({ value: await readSource() }));
}
