import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { logEvent } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import type { ProcessScanner } from '../processes/processScanner';
import { isGameRunning, listRunningGames } from './runningGames';

/** How long a game may take to save and exit before it is killed. */
const TERMINATE_TIMEOUT_MS = 4000;
const KILL_TIMEOUT_MS = 2000;

/**
 * Ends the processes below the game's `reaper`, and not its process group, which may include Steam.
 * Resolves when the game has exited, and at once when it is not running.
 */
export async function quitGame(
  { host, processScanner }: AgentContext,
  appId: number,
  requester: Requester,
): Promise<void> {
  const hasExited = () => !isGameRunning(processScanner, appId);
  if (hasExited()) return;
  logEvent(host, 'Quitting game', { appId, deviceId: requester.id, deviceName: requester.name });

  // The reaper adopts orphans and exits after the last one, so it must outlive this step.
  for (const processId of listGameProcesses(processScanner, appId).descendantIds) {
    host.signalProcess(processId, 'SIGTERM');
  }
  if (await pollUntil(hasExited, { timeoutMs: TERMINATE_TIMEOUT_MS })) return;

  const { descendantIds, reaperIds } = listGameProcesses(processScanner, appId);
  for (const processId of [...descendantIds, ...reaperIds])
    host.signalProcess(processId, 'SIGKILL');
  if (await pollUntil(hasExited, { timeoutMs: KILL_TIMEOUT_MS })) return;

  throw new ApiError('command_failed', `Game is still running after SIGKILL: appId=${appId}`);
}

function listGameProcesses(processScanner: ProcessScanner, appId: number) {
  const reaperIds = listRunningGames(processScanner)
    .filter((game) => game.appId === appId)
    .map((game) => game.reaperProcessId);
  const descendantIds = reaperIds
    .flatMap((reaperId) => processScanner.listDescendants(reaperId))
    .map(({ processId }) => processId);
  return { reaperIds, descendantIds };
}
