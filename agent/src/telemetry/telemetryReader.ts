import type { Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readUnitStates } from '../services/unitStates';
import { readDisplaySession } from '../session/displaySession';
import { createGuardedReader } from './guardedReader';
import { createHardwareReader } from './hardwareReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { createRunningProgramsReader } from './nowPlaying';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host } = context;
  const readRunningPrograms = createRunningProgramsReader(context);
  const readGuardedUnitStates = createGuardedReader((...units: string[]) =>
    readUnitStates(host, units),
  );
  const readHardware = createHardwareReader(context);

  return async (scopedUnits) => {
    const [runningPrograms, services, hardware] = await Promise.all([
      readRunningPrograms(),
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
      nowPlaying: runningPrograms[0] ?? null,
      runningPrograms,
      session: readDisplaySession(context),
      at: new Date(host.getTimeMs()).toISOString(),
    };
  };
}
