import type { DisplaySession, SteamStatus, Telemetry } from '@armrest/shared';
import type { LaunchTarget } from '../../types/game.types';
import { getProgramKey, getTargetKey, listRunningPrograms } from '../games/runningPrograms';
import { canSelectInput, checkLinkedInput } from '../tv/linkedInput';
import type { Tv, TvState } from '../tv/tv.types';
import { isShowingPicture } from '../tv/tvStatus';
import type { PlaySequence, PlayStepId, PlayStepStatus } from './play.types';

/** The TV comes first, because a box that wakes before its TV often shows no picture. */
export function listPlayStepIds(tv: Tv | undefined): PlayStepId[] {
  if (!tv) return ['box', 'steam', 'launch'];
  // Where the input cannot be selected, its step tells the user to choose it.
  const hasInputStep = tv.linkedInputId !== null || !canSelectInput(tv);
  const tvStepIds: PlayStepId[] = hasInputStep ? ['tvPower', 'tvInput'] : ['tvPower'];
  // Only a box that is awake can reach the TV behind its adapter.
  if (tv.adapterBoxId !== null) return ['box', ...tvStepIds, 'steam', 'launch'];
  return [...tvStepIds, 'box', 'steam', 'launch'];
}

export function isTargetPlaying(target: LaunchTarget, telemetry: Telemetry | null): boolean {
  return listRunningPrograms(telemetry).map(getProgramKey).includes(getTargetKey(target));
}

/** A TV that is on counts as ready when no input is linked, or when it reports no input. */
export function isTvReady(tv: Pick<Tv, 'linkedInputId'>, state: TvState): boolean {
  return isShowingPicture(state) && checkLinkedInput(tv, state) !== 'not_showing';
}

/** Game Mode starts Steam by itself. On a desktop, the launch request starts it. */
export function shouldWaitForSteam(
  { isInstalled, isRunning }: SteamStatus,
  session: DisplaySession | undefined,
): boolean {
  return isInstalled && !isRunning && session !== 'desktop';
}

export function getStepStatus(
  { outcomes, failure }: PlaySequence,
  stepIndex: number,
): PlayStepStatus {
  if (stepIndex !== outcomes.length) return outcomes[stepIndex] ?? 'pending';
  return failure === null ? 'running' : 'failed';
}

/** A launch can succeed without the TV or a running Steam, but not without the box or its display. */
export function canSkipStep({ stepIds, outcomes, failure }: PlaySequence): boolean {
  const stepId = stepIds[outcomes.length];
  if (stepId === 'steam') return failure?.recovery !== 'checkScreen';
  return stepId === 'tvPower' || stepId === 'tvInput';
}
