import { basename } from 'node:path';
import type { AgentContext } from '../agentContext';
import { findLauncherId } from '../steam/launcherId';
import { parseReaperArguments, REAPER_PROCESS_NAME } from '../steam/runningGames';

const MAX_PROCESS_NAME_LENGTH = 15;

/** A game has only an `appId`. A launcher has a `launcherId`, and an `appId` too in Game Mode. */
export interface ProgramProcess {
  appId: number | null;
  launcherId: string | null;
  /** Steam's `reaper` or `armrest-agent run-launcher`. Both exit after their last descendant. */
  processId: number;
  startedAtMs: number;
}

/** Lists the root processes of games and launchers, oldest first. One program can have several. */
function listProgramProcesses({ host, processScanner }: AgentContext): ProgramProcess[] {
  const agentProcessName = basename(host.executablePath).slice(0, MAX_PROCESS_NAME_LENGTH);
  return processScanner
    .findProcesses(REAPER_PROCESS_NAME, agentProcessName)
    .map(({ processId, startedAtMs }) => {
      const argv = processScanner.readArguments(processId);
      const launcherId = findLauncherId(argv.join(' '));
      return { appId: parseReaperArguments(argv), launcherId, processId, startedAtMs };
    })
    .filter(({ appId, launcherId }) => appId !== null || launcherId !== null);
}

/** Lists each game and launcher once, by its oldest process. The newest program is first. */
export function listRunningPrograms(context: AgentContext): ProgramProcess[] {
  const programs = new Map<string | number | null, ProgramProcess>();
  for (const program of listProgramProcesses(context)) {
    const key = program.launcherId ?? program.appId;
    if (!programs.has(key)) programs.set(key, program);
  }
  return [...programs.values()].reverse();
}

export function listLauncherProcessIds(context: AgentContext, launcherId: string): number[] {
  return listProgramProcesses(context)
    .filter((program) => program.launcherId === launcherId)
    .map(({ processId }) => processId);
}
