import type { NowPlaying } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { describeLauncher } from '../launchers/launcherLabels';
import { listRunningPrograms, type ProgramProcess } from '../launchers/runningPrograms';
import { createGuardedReader } from './guardedReader';

/**
 * Returns a reader of the running games and launchers, newest first. /proc alone decides what runs,
 * so a slow or failed library scan delays only a game's title and cover.
 */
export function createRunningProgramsReader(context: AgentContext): () => Promise<NowPlaying[]> {
  const describeApp = createGuardedReader((appId: string) =>
    context.steamLibrary.describeRunningApp(Number(appId)),
  );

  async function describeProgram({ appId, launcherId, startedAtMs }: ProgramProcess) {
    const launcher = launcherId === null ? null : describeLauncher(context.host, launcherId);
    const app = appId === null ? null : await describeApp(String(appId));
    return {
      title: launcher?.label ?? app?.name ?? (appId === null ? 'Launcher' : `Steam app ${appId}`),
      appId,
      launcherCommand: launcher?.command,
      coverUrl: app?.coverUrl ?? null,
      startedAt: new Date(startedAtMs).toISOString(),
    };
  }

  return () => Promise.all(listRunningPrograms(context).map(describeProgram));
}
