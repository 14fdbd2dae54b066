import type { ActionOutcome } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { MIN_STABLE_AGE_MS, readSteamAgeMs } from '../steam/stableSession';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { isSteamRunning, runSteam } from '../steam/steamClient';
import { waitForEffect } from './waitForEffect';

export async function openBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Game Mode already shows the Big Picture interface.
  if (readDisplaySession(context) === 'game') return 'unchanged';

  const startedAtMs = performance.now();
  const argument = isSteamRunning(context) ? 'steam://open/bigpicture' : '-gamepadui';
  await runSteam(context, argument, { requester });

  // Steam does not publish which interface it shows, so its process is the observable effect.
  const isSteamStable = () => (readSteamAgeMs(context) ?? 0) >= MIN_STABLE_AGE_MS;
  if (await waitForEffect(context, startedAtMs, isSteamStable)) return 'completed';
  throw new ApiError(
    'command_failed',
    `Steam did not start and keep running: argument=${argument} minAgeMs=${MIN_STABLE_AGE_MS}`,
  );
}

export async function closeBigPicture(
  context: AgentContext,
  requester: Requester,
): Promise<ActionOutcome> {
  // Opening a steam:// URL would start Steam.
  if (!isSteamRunning(context)) return 'unchanged';

  await runSteam(context, 'steam://close/bigpicture', { requester });
  // Steam's process stays, so closing has no observable effect.
  return 'accepted';
}
