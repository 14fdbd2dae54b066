import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';

/** How long a program may take to save and exit before it is killed. */
const TERMINATE_TIMEOUT_MS = 4000;
const KILL_TIMEOUT_MS = 2000;

/**
 * Ends the descendants of the subreapers that `listRootIds` returns, and not their process group,
 * which may include Steam. Resolves to false when a subreaper is still running after SIGKILL.
 */
export async function terminateProcessTrees(
  { host, processScanner }: Pick<AgentContext, 'host' | 'processScanner'>,
  listRootIds: () => number[],
): Promise<boolean> {
  const hasExited = () => listRootIds().length === 0;
  const listDescendantIds = () =>
    listRootIds()
      .flatMap((rootId) => processScanner.listDescendants(rootId))
      .map(({ processId }) => processId);

  // A subreaper adopts orphans and exits after the last one, so it must outlive this step.
  for (const processId of listDescendantIds()) host.signalProcess(processId, 'SIGTERM');
  if (await pollUntil(hasExited, { timeoutMs: TERMINATE_TIMEOUT_MS })) return true;

  for (const processId of [...listDescendantIds(), ...listRootIds()]) {
    host.signalProcess(processId, 'SIGKILL');
  }
  return pollUntil(hasExited, { timeoutMs: KILL_TIMEOUT_MS });
}
