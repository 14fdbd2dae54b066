import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { ApiError } from '../http/apiError';
import { deleteLauncherExit, readLauncherExit } from './launcherExit';
import { listRunningPrograms } from './runningPrograms';

/** A program that lacks a library or rejects its arguments exits within this time. */
export const LAUNCHER_STARTUP_MS = 3000;
const STARTUP_TIMEOUT_MS = 6000;

/**
 * Rejects when an error or a signal ends the launcher during its startup. A timeout is not a
 * failure, because Steam can delay a start behind a dialog.
 */
export async function waitForStartup(context: AgentContext, launcherId: string): Promise<void> {
  const { host } = context;
  const hasStarted = () =>
    listRunningPrograms(context).some(
      (program) =>
        program.launcherId === launcherId &&
        host.getTimeMs() - program.startedAtMs >= LAUNCHER_STARTUP_MS,
    );
  const readExit = () => readLauncherExit(host, launcherId);

  await pollUntil(() => hasStarted() || readExit(), { timeoutMs: STARTUP_TIMEOUT_MS });
  const exit = readExit();
  if (!exit || exit.exitCode === 0) return;
  // The response reports this failure, so telemetry must not repeat it.
  deleteLauncherExit(host, launcherId);
  throw new ApiError(
    'command_failed',
    `Launcher exited during its startup: id=${launcherId} exitCode=${exit.exitCode}`,
  );
}
