import { pollUntil } from '@armrest/shared';
import type {
  PlayRequest,
  PlayStepOutcome,
  PlayTv,
  PreparationStepId,
} from '../services/play/play.types';
import { UnconfirmedLaunchError } from '../services/play/playErrors';
import { isTargetPlaying } from '../services/play/playRules';
import { ensureTvIsOn, selectLinkedInput } from '../services/play/tvSteps';
import { hasLastPollSucceeded } from '../services/polling/liveState';
import { findLinkedTv } from '../store/tvsStore';
import type { DeviceRuntime } from './deviceRuntime';
import { waitForSteam } from './waitForSteam';
import { wakeBox } from './wakeBox';

const LAUNCH_POLL_OPTIONS = { timeoutMs: 10_000, intervalMs: 1000 };

/** Undefined for a box without a linked TV. */
export function findPlayTv({ tvsStore }: DeviceRuntime, boxId: string): PlayTv | undefined {
  const tv = findLinkedTv(tvsStore.getState(), boxId);
  const client = tv && tvsStore.getState().tvClients[tv.id];
  return client && { ...tv, client };
}

/** Each step reads its device's state before it changes anything, so it can run again. */
export async function runPreparationStep(
  runtime: DeviceRuntime,
  boxId: string,
  stepId: PreparationStepId,
  signal: AbortSignal,
): Promise<PlayStepOutcome> {
  const tv = findPlayTv(runtime, boxId);
  switch (stepId) {
    case 'tvPower':
      return tv ? ensureTvIsOn(tv, signal) : 'unnecessary';
    case 'tvInput':
      return tv ? selectLinkedInput(tv, signal) : 'unnecessary';
    case 'box':
      await wakeBox(runtime, boxId, signal);
      return 'done';
    case 'steam':
      return waitForSteam(runtime, boxId, signal);
  }
}

/** Waits for the program of a launch request whose response was lost. */
export async function confirmLaunch(
  { pollBox }: DeviceRuntime,
  { boxId, target }: PlayRequest,
  signal: AbortSignal,
): Promise<void> {
  async function isPlaying(): Promise<boolean> {
    const liveState = await pollBox(boxId);
    if (!liveState?.telemetry || !hasLastPollSucceeded(liveState)) return false;
    return isTargetPlaying(target, liveState.telemetry);
  }

  if (await pollUntil(isPlaying, { ...LAUNCH_POLL_OPTIONS, signal })) return;
  const details = `name=${target.name} timeoutMs=${LAUNCH_POLL_OPTIONS.timeoutMs}`;
  throw new UnconfirmedLaunchError(`Program is not reported as running: ${details}`);
}
