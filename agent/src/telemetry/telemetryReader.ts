import { createCallDeduplicator, type Telemetry } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { listRunningPrograms, type ProgramProcess } from '../launchers/runningPrograms';
import { readLauncherFailure } from '../launchers/launcherExit';
import { readUnitStates } from '../services/unitStates';
import { readSessionStability, SHORT_SESSION_DURATION_MS } from '../steam/stableSession';
import { readBootId } from './currentBoot';
import { createGuardedReader } from './guardedReader';
import { createHardwareReader } from './hardwareReader';
import { readLoadAverages } from './load';
import { readMemoryUsage } from './memory';
import { createProgramDescriber } from './nowPlaying';
import { readSleepTimer } from './sleepTimerFile';
import { readUptimeS } from './uptime';

type TelemetryReader = (scopedUnits: string[]) => Promise<Telemetry>;

interface SystemReading extends Omit<Telemetry, 'services' | 'nowPlaying' | 'runningPrograms'> {
  programProcesses: ProgramProcess[];
}

export function createTelemetryReader(context: AgentContext): TelemetryReader {
  const { host } = context;
  const describeProgram = createProgramDescriber(context);
  const readGuardedUnitStates = createGuardedReader((...units: string[]) =>
    readUnitStates(host, units),
  );
  const readHardware = createHardwareReader(context);
  const bootId = readBootId(host);
  // Scanning /proc blocks the event loop, and so controller input. Concurrent polls share one scan.
  const startOrJoinRead = createCallDeduplicator<'system', SystemReading>();

  async function readSystem(): Promise<SystemReading> {
    const hardware = await readHardware();
    // The rest is read after the last `await`, so it is never older than a poll that has joined.
    const memory = readMemoryUsage(host);
    return {
      ...hardware,
      ...readSessionStability(context, SHORT_SESSION_DURATION_MS),
      load: readLoadAverages(host),
      memUsedMb: memory?.usedMb ?? null,
      memTotalMb: memory?.totalMb ?? null,
      uptimeS: readUptimeS(host),
      programProcesses: listRunningPrograms(context),
      bootId,
      sleepTimer: readSleepTimer(host),
      launcherFailure: readLauncherFailure(host),
      at: new Date(host.getTimeMs()).toISOString(),
    };
  }

  return async (scopedUnits) => {
    const [services, { programProcesses, ...reading }] = await Promise.all([
      readGuardedUnitStates(...scopedUnits),
      startOrJoinRead('system', readSystem),
    ]);
    const runningPrograms = await Promise.all(programProcesses.map(describeProgram));
    return { ...reading, services, nowPlaying: runningPrograms[0] ?? null, runningPrograms };
  };
}
