import { launcherListSchema, type Launcher } from '@armrest/shared';
import { canonicalizeCommand } from '../../launchers/commandText';
import type { AgentClient } from '../agentClient.types';

// The first run in Game Mode waits up to 10 s for Steam to add a shortcut before it starts.
const RUN_LAUNCHER_TIMEOUT_MS = 30_000;

/** The allowed commands whose program is installed. */
export async function fetchAllowedLaunchers(client: AgentClient): Promise<Launcher[]> {
  const { launchers } = await client.requestJson(
    { method: 'GET', path: '/v1/launchers' },
    launcherListSchema,
  );
  return launchers;
}

export async function runLauncher(
  client: AgentClient,
  command: string,
  label?: string,
): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/v1/launchers/run',
    body: { command: canonicalizeCommand(command), label },
    timeoutMs: RUN_LAUNCHER_TIMEOUT_MS,
  });
}

export async function quitLauncher(client: AgentClient, command: string): Promise<void> {
  await client.sendRequest({ method: 'POST', path: '/v1/launchers/quit', body: { command } });
}
