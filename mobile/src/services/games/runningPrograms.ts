import type { NowPlaying, Telemetry } from '@armrest/shared';
import type { LaunchTarget } from '../../types/game.types';
import type { AgentClient } from '../agent/agentClient.types';
import { quitGame } from '../agent/api/games.api';
import { quitLauncher } from '../agent/api/launchers.api';
import { canonicalizeCommand } from '../launchers/commandText';

/** Identifies a program: a game or a stream by its app id, and a launcher by its command. */
export type ProgramKey = number | string | null;

export function getProgramKey({ launcherCommand, appId }: NowPlaying): ProgramKey {
  return launcherCommand === undefined ? appId : canonicalizeCommand(launcherCommand);
}

export function getTargetKey(target: LaunchTarget): ProgramKey {
  return target.kind === 'launcher' ? canonicalizeCommand(target.command) : target.appId;
}

/** Newest first. An agent before 1.2.0 reports only the newest program. */
export function listRunningPrograms(
  telemetry: Partial<Telemetry> | null | undefined,
): NowPlaying[] {
  return telemetry?.runningPrograms ?? (telemetry?.nowPlaying ? [telemetry.nowPlaying] : []);
}

/** Resolves when the program has exited. */
export async function quitProgram(client: AgentClient, program: NowPlaying): Promise<void> {
  if (program.launcherCommand !== undefined) await quitLauncher(client, program.launcherCommand);
  else if (program.appId !== null) await quitGame(client, program.appId);
}
