import type { ActionOutcome } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import type { Requester } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { isSteamRunning, runSteam } from '../steam/steamClient';

export async function openBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Game Mode already shows the Big Picture interface.
  if (readDisplaySession(context) === 'game') return 'unchanged';

  const argument = isSteamRunning(context) ? 'steam://open/bigpicture' : '-gamepadui';
  await runSteam(context, argument, { requester });
  return 'completed';
}

export async function closeBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Opening a steam:// URL would start Steam.
  if (!isSteamRunning(context)) return 'unchanged';

  await runSteam(context, 'steam://close/bigpicture', { requester });
  return 'completed';
}
