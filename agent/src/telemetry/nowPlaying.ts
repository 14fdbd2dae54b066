import type { NowPlaying } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { describeLauncher } from '../launchers/launcherLabels';
import type { ProgramProcess } from '../launchers/runningPrograms';
import { createGuardedReader } from './guardedReader';

type ProgramDescriber = (program: ProgramProcess) => Promise<NowPlaying>;

/** While the library scan is slow or fails, a game has a placeholder title and no cover. */
export function createProgramDescriber(context: AgentContext): ProgramDescriber {
  const describeApp = createGuardedReader((appId: string) =>
    context.steamLibrary.describeRunningApp(Number(appId)),
  );

  return async ({ appId, launcherId, startedAtMs }) => {
    const launcher = launcherId === null ? null : describeLauncher(context.host, launcherId);
    const app = appId === null ? null : await describeApp(String(appId));
    return {
      title: launcher?.label ?? app?.name ?? (appId === null ? 'Launcher' : `Steam app ${appId}`),
      appId,
      launcherCommand: launcher?.command,
      coverUrl: app?.coverUrl ?? null,
      startedAt: new Date(startedAtMs).toISOString(),
    };
  };
}
