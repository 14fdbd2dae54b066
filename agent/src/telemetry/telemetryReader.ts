import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readUnitStates } from '../services/unitStates';
import { readDisplaySession } from '../session/displaySession';
import { readStableSession, SHORT_SESSION_DURATION_MS } from '../steam/stableSession';
import { readBootId } from './currentBoot';
import { createGuardedReader } from './guardedReader';
import { createHardwareReader } from './hardwareReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { createRunningProgramsReader } from './nowPlaying';
import { readSleepTimer } from './sleepTimerFile';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host } = context;
  const readRunningPrograms = createRunningProgramsReader(context);
  const readGuardedUnitStates = createGuardedReader((...units: string[]) =>
    readUnitStates(host, units),
  );
  const readHardware = createHardwareReader(context);
  const bootId = readBootId(host);

  return async (scopedUnits) => {
    const [runningPrograms, services, hardware] = await Promise.all([
      readRunningPrograms(),
      readGuardedUnitStates(...scopedUnits),
      readHardware(),
    ]);
    const memory = readMemoryUsage(host);
    const stableSession = readStableSession(context, SHORT_SESSION_DURATION_MS);
    const isSessionStable = stableSession !== 'unknown';
    return {
      ...hardware,
      load: readLoadAverages(host),
      memUsedMb: memory?.usedMb ?? null,
      memTotalMb: memory?.totalMb ?? null,
      uptimeS: readUptimeS(host),
      services,
      nowPlaying: runningPrograms[0] ?? null,
      runningPrograms,
      session: isSessionStable ? stableSession : readDisplaySession(context),
      isSessionStable,
      bootId,
      sleepTimer: readSleepTimer(host),
      at: new Date(host.getTimeMs()).toISOString(),
    };
  };
}
