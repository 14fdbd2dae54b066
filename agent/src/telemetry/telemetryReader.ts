import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readUnitStates } from '../services/unitStates';
import { readDisplaySession } from '../session/displaySession';
import { readNowPlaying } from '../steam/nowPlaying';
import { createGuardedReader } from './guardedReader';
import { createHardwareReader } from './hardwareReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host } = context;
  const readGuardedNowPlaying = createGuardedReader(() => readNowPlaying(context));
  const readGuardedUnitStates = createGuardedReader((...units: string[]) =>
    readUnitStates(host, units),
  );
  const readHardware = createHardwareReader(context);

  return async (scopedUnits) => {
    const [nowPlaying, services, hardware] = await Promise.all([
      readGuardedNowPlaying(),
      readGuardedUnitStates(...scopedUnits),
      readHardware(),
    ]);
    const memory = readMemoryUsage(host);
    return {
      ...hardware,
      load: readLoadAverages(host),
      memUsedMb: memory?.usedMb ?? null,
      memTotalMb: memory?.totalMb ?? null,
      uptimeS: readUptimeS(host),
      services,
      nowPlaying,
      session: readDisplaySession(context),
      at: new Date(host.getTimeMs()).toISOString(),
    };
  };
}
