import { requestLaunch } from '../services/games/launch.service';
import type { PlayRequest, PlayTv } from '../services/play/play.types';
import { isTvReady } from '../services/play/playRules';
import { runBestEffort } from '../utils/runBestEffort';
import { getPairedBox } from './boxLookup';
import type { DeviceRuntime } from './deviceRuntime';
import { findPlayTv } from './playSteps';
import { probeSteam } from './waitForSteam';

/** True when the stored state shows, without a request, that the TV or the box is not ready. */
export function needsPreparation(runtime: DeviceRuntime, boxId: string): boolean {
  const liveState = runtime.telemetryStore.getState().liveStates[boxId];
  if (!liveState || liveState.consecutiveFailureCount > 0 || liveState.shutdown) return true;
  const tv = findPlayTv(runtime, boxId);
  if (!tv) return false;
  const tvState = tv.client.getState();
  return tvState.connection !== 'connecting' && !isTvReady(tv, tvState);
}

async function probeTv(tv: PlayTv | undefined): Promise<boolean> {
  return !tv || isTvReady(tv, await tv.client.connect());
}

/**
 * Resolves to false, with nothing sent, when the TV, the box or Steam is not ready. A GET goes
 * first because a box can have fallen asleep since its last poll, and a launch that got no
 * response could not be sent again without the risk of running twice.
 */
export async function launchIfReady(
  runtime: DeviceRuntime,
  { boxId, target }: PlayRequest,
): Promise<boolean> {
  const tv = findPlayTv(runtime, boxId);
  const [isTvShowingBox, steamStatus] = await Promise.all([
    probeTv(tv),
    probeSteam(runtime, boxId),
  ]);
  if (!isTvShowingBox || steamStatus === null) return false;

  // A TV that reports no input gets the command at every launch, which does not wait for it.
  if (tv?.linkedInputId && !tv.client.getState().isInputKnown) {
    runBestEffort(tv.client.setInput(tv.linkedInputId));
  }
  await requestLaunch(getPairedBox(runtime, boxId).client, target);
  return true;
}
