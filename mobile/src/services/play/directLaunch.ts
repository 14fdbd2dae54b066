import { runBestEffort } from '../../utils/runBestEffort';
import { requestLaunch } from '../games/launch.service';
import type { PlayContext, PlayTv } from './play.types';
import { isTvReady } from './playRules';
import { probeSteam } from './playSteps';

/** True when the phone knows, without a request, that the TV or the box is not ready. */
export function needsPreparation({ tv, wakeContext, getLiveState }: PlayContext): boolean {
  const hasPollFailed = (getLiveState()?.consecutiveFailureCount ?? 0) > 0;
  if (hasPollFailed || wakeContext.getRemainingShutdownMs() > 0) return true;
  if (!tv) return false;
  const tvState = tv.client.getState();
  return tvState.connection !== 'connecting' && !isTvReady(tv, tvState);
}

async function probeTv(tv: PlayTv | null): Promise<boolean> {
  return tv === null || isTvReady(tv, await tv.client.connect());
}

/**
 * Resolves to false, with nothing sent, when the TV, the box or Steam is not ready. A GET goes
 * first because a box can have fallen asleep since its last poll, and a launch that got no
 * response could not be sent again without the risk of running twice.
 */
export async function launchIfReady(context: PlayContext): Promise<boolean> {
  const { tv, agentClient, target } = context;
  const [isTvShowingBox, steamStatus] = await Promise.all([probeTv(tv), probeSteam(context)]);
  if (!isTvShowingBox || steamStatus === null) return false;

  // Google TV reports no input, so it is always sent, and nothing waits for it.
  if (tv?.linkedInputId && !tv.client.getState().isInputKnown) {
    runBestEffort(tv.client.setInput(tv.linkedInputId));
  }
  await requestLaunch(agentClient, target);
  return true;
}
