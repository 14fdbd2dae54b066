import { TimeoutError } from '@armrest/shared';
import { t } from 'i18next';
import { describeError } from '../agent/describeError';
import type { CauseId } from '../diagnosis/diagnosis.types';
import { describeLaunchError } from '../games/launch.service';
import { describeTvError } from '../tv/describeTvError';
import type { Tv } from '../tv/tv.types';
import { describeWakeError } from '../wake/wake.service';
import type { PlayFailure, PlaySequence } from './play.types';

/** Steam cannot start, because the box has no display session. */
export class DisplayFaultError extends Error {
  override readonly name = 'DisplayFaultError';

  constructor(readonly causeId: CauseId) {
    super(`Box has no display session: causeId=${causeId}`);
  }
}

/** A launch request got no response, and the box does not report its program as running. */
export class UnconfirmedLaunchError extends Error {
  override readonly name = 'UnconfirmedLaunchError';
}

/** Describes the `error` of the current step of `sequence`. */
export function createPlayFailure(
  error: unknown,
  sequence: PlaySequence,
  tv: Tv | undefined,
): PlayFailure {
  if (error instanceof DisplayFaultError) {
    const cause = t(`diagnosis.causes.${error.causeId}.title`);
    return { message: t('play.errors.displayFault', { cause }), recovery: 'checkScreen' };
  }
  if (error instanceof UnconfirmedLaunchError) {
    return { message: t('play.errors.launchUnconfirmed'), recovery: 'launchAgain' };
  }
  return { message: describeStepError(error, sequence, tv), recovery: 'retry' };
}

function describeStepError(
  error: unknown,
  { stepIds, outcomes, target }: PlaySequence,
  tv: Tv | undefined,
): string {
  const stepId = stepIds[outcomes.length];
  if (stepId === 'tvPower' && tv) return describeTvError(error, tv.kind);
  if (stepId === 'tvInput') return t('play.errors.inputTimeout');
  if (stepId === 'box') return describeWakeError(error);
  if (error instanceof TimeoutError) return t('play.errors.steamTimeout');
  return target ? describeLaunchError(error, target) : describeError(error);
}
