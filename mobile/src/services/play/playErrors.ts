import { TimeoutError } from '@armrest/shared';
import { t } from 'i18next';
import { hasErrorCode } from '../agent/agentError';
import { describeError } from '../agent/describeError';
import type { CauseId } from '../diagnosis/diagnosis.types';
import { describeLaunchError } from '../games/launch.service';
import { describeTvError } from '../tv/describeTvError';
import { TvError } from '../tv/tvError';
import { needsUserAction } from '../tv/tvStatus';
import { describeWakeError } from '../wake/wake.service';
import type { PlayFailure, PlaySequence, PlayTv } from './play.types';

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
  tv: PlayTv | undefined,
): PlayFailure {
  if (error instanceof DisplayFaultError) {
    const cause = t(`diagnosis.causes.${error.causeId}.title`);
    return { message: t('play.errors.displayFault', { cause }), recovery: 'checkScreen' };
  }
  if (error instanceof UnconfirmedLaunchError) {
    return { message: t('play.errors.launchUnconfirmed'), recovery: 'launchAgain' };
  }
  return { message: describeStepError(error, sequence, tv), recovery: selectRecovery(error, tv) };
}

/** A retry cannot succeed while the box or the TV rejects this phone. */
function selectRecovery(error: unknown, tv: PlayTv | undefined): PlayFailure['recovery'] {
  if (hasErrorCode(error, 'unauthorized') || hasErrorCode(error, 'fingerprint_mismatch')) {
    return 'pairBox';
  }
  if (error instanceof TvError && tv && needsUserAction(tv.client.getState())) return 'reviewTv';
  return 'retry';
}

function describeStepError(
  error: unknown,
  { stepIds, outcomes, target }: PlaySequence,
  tv: PlayTv | undefined,
): string {
  const stepId = stepIds[outcomes.length];
  if (stepId === 'tvPower' && tv) return describeTvError(error, tv.kind);
  if (stepId === 'tvInput') return t('play.errors.inputTimeout');
  if (stepId === 'box') return describeWakeError(error);
  if (error instanceof TimeoutError) return t('play.errors.steamTimeout');
  return target ? describeLaunchError(error, target) : describeError(error);
}
