import type { ActionOutcome } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import type { Requester } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { isSteamRunning, openSteamUrl, startBigPicture } from '../steam/steamClient';

export async function openBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Game Mode already shows the Big Picture interface.
  if (readDisplaySession(context) === 'game') return 'unchanged';

  await startBigPicture(context, requester);
  return 'completed';
}

export async function closeBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Opening a steam:// URL would start Steam.
  if (!isSteamRunning(context)) return 'unchanged';

  await openSteamUrl(context, 'steam://close/bigpicture', requester);
  return 'completed';
}
