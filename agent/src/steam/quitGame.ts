import type { AgentContext } from '../agentContext';
import { logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { terminateProcessTrees } from '../processes/terminateProcessTrees';
import { isGameRunning, listRunningGames } from './runningGames';

/** Resolves when the game has exited, and at once when it is not running. */
export async function quitGame(
  context: AgentContext,
  appId: number,
  requester: Requester,
): Promise<void> {
  const { host, processScanner } = context;
  if (!isGameRunning(processScanner, appId)) return;
  logRequest(host, requester, 'Quitting game', { appId });

  const listReaperIds = () =>
    listRunningGames(processScanner)
      .filter((game) => game.appId === appId)
      .map((game) => game.reaperProcessId);
  if (await terminateProcessTrees(context, listReaperIds)) return;
  throw new ApiError('command_failed', `Game is still running after SIGKILL: appId=${appId}`);
}
