import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readUnitStates } from '../services/unitStates';
import { readDisplaySession } from '../session/displaySession';
import { readNowPlaying } from '../steam/nowPlaying';
import { createCachingReader } from './cachingReader';
import { createGuardedReader } from './guardedReader';
import { createHardwareReader } from './hardwareReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

/** Polls in quick succession share the readings that query systemd, firmware or a disk. */
export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host } = context;
  const readGuardedNowPlaying = createGuardedReader(() => readNowPlaying(context));
  const readRecentHardware = createCachingReader(host, createHardwareReader(context));
  const readRecentUnitStates = createCachingReader(
    host,
    createGuardedReader((...units: string[]) => readUnitStates(host, units)),
  );

  return async (scopedUnits) => {
    // Both process lookups precede `systemctl`, whose new process would cause a second /proc listing.
    const session = readDisplaySession(context);
    const [nowPlaying, services, hardware] = await Promise.all([
      readGuardedNowPlaying(),
      readRecentUnitStates(...scopedUnits),
      readRecentHardware(),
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
      session,
      at: new Date(host.getTimeMs()).toISOString(),
    };
  };
}
