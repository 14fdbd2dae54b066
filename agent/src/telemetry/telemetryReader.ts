import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readUnitStates } from '../services/unitStates';
import { readDisplaySession } from '../session/displaySession';
import { readNowPlaying } from '../steam/nowPlaying';
import { readBattery } from './battery';
import { readCpuTemperatureC } from './cpuTemperature';
import { createDiskReader } from './disks';
import { readGpu } from './gpu';
import { createGuardedReader } from './guardedReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { readPowerProfile } from './powerProfile';
import { createRevalidatingReader } from './revalidatingReader';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

/**
 * Only a poll starts a reading, so nothing runs while no phone polls. Unit states and disks are the
 * slowest to read and rarely change, so a response has those that the previous poll started.
 */
export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host, steamLibrary } = context;
  const guarded = {
    readUnitStates: createGuardedReader((...units: string[]) => readUnitStates(host, units)),
    readCpuTemperatureC: createGuardedReader(() => readCpuTemperatureC(host)),
    readGpu: createGuardedReader(() => readGpu(host)),
    readBattery: createGuardedReader(() => readBattery(host)),
    readPowerProfile: createGuardedReader(() => readPowerProfile(host)),
    listLibraryDirectories: createGuardedReader(() => steamLibrary.listLibraryDirectories()),
    readNowPlaying: createGuardedReader(() => readNowPlaying(context)),
  };
  const readDisks = createDiskReader(host);
  const readRecentUnitStates = createRevalidatingReader(host, guarded.readUnitStates);
  const readRecentDisks = createRevalidatingReader(host, async () =>
    readDisks((await guarded.listLibraryDirectories()) ?? []),
  );

  return async (scopedUnits) => {
    // Both process lookups precede `systemctl`, whose new process would cause a second /proc listing.
    const session = readDisplaySession(context);
    const [nowPlaying, services, cpuTempC, gpu, battery, powerProfile, disks] = await Promise.all([
      guarded.readNowPlaying(),
      readRecentUnitStates(...scopedUnits),
      guarded.readCpuTemperatureC(),
      guarded.readGpu(),
      guarded.readBattery(),
      guarded.readPowerProfile(),
      readRecentDisks(),
    ]);
    const memory = readMemoryUsage(host);
    return {
      cpuTempC,
      gpuTempC: gpu?.temperatureC ?? null,
      gpuBusyPct: gpu?.busyPct ?? null,
      load: readLoadAverages(host),
      memUsedMb: memory?.usedMb ?? null,
      memTotalMb: memory?.totalMb ?? null,
      disks: disks.length > 0 ? disks : null,
      uptimeS: readUptimeS(host),
      batteryPct: battery?.chargePct ?? null,
      isCharging: battery?.isCharging ?? null,
      powerProfile,
      services,
      nowPlaying,
      session,
      at: new Date(host.getTimeMs()).toISOString(),
    };
  };
}
