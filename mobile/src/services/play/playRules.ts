import type { DisplaySession, SteamStatus } from '@armrest/shared';
import { checkLinkedInput } from '../tv/linkedInput';
import type { Tv, TvState } from '../tv/tv.types';
import { canControlTv } from '../tv/tvStatus';
import type { PlayProgress, PlayStepId, PlayStepStatus } from './play.types';

/** An input that is not chosen or not reported does not count against the TV. */
export function isTvReady(tv: Pick<Tv, 'linkedInputId'>, state: TvState): boolean {
  return canControlTv(state) && checkLinkedInput(tv, state) !== 'not_showing';
}

/** Game Mode starts Steam by itself. On a desktop nothing may, so there the launch starts it. */
export function shouldWaitForSteam(
  { isInstalled, isRunning }: SteamStatus,
  session: DisplaySession | undefined,
): boolean {
  return isInstalled && !isRunning && session !== 'desktop';
}

export function getStepStatus(
  { outcomes, failureMessage }: PlayProgress,
  stepIndex: number,
): PlayStepStatus {
  if (stepIndex !== outcomes.length) return outcomes[stepIndex] ?? 'pending';
  return failureMessage === null ? 'running' : 'failed';
}

/** Nothing follows the launch, and a box that is still waking cannot take the next step. */
export function canSkipStep(stepId: PlayStepId | undefined, hasFailed: boolean): boolean {
  if (stepId === undefined || stepId === 'launch') return false;
  return stepId !== 'box' || hasFailed;
}
