import type { AgentContext } from '../agentContext';
import type { CommandOptions } from '../commands/runCommand';
import { ApiError } from '../http/apiError';
import { readDisplaySession } from '../session/displaySession';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import { runSteam } from './steamClient';

/** Opens `url` in Steam's browser in Game Mode, and in the default browser on a desktop. */
export async function openWebPage(
  context: AgentContext,
  url: string,
  options: Omit<CommandOptions, 'values'>,
): Promise<void> {
  switch (readDisplaySession(context)) {
    case 'game':
      return runSteam(context, `steam://openurl/${url}`, options);
    case 'desktop':
      return launchInDisplaySession(context, 'openUrlOnDesktop', { ...options, values: { url } });
    case 'unknown':
      throw new ApiError('command_failed', 'No display can show a web page: session=unknown');
  }
}
