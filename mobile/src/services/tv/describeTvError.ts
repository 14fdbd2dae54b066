import { t } from 'i18next';
import { hasErrorCode } from '../agent/agentError';
import { describeWakeError } from '../wake/wake.service';
import type { TvKind } from './tv.types';
import { RegistrationRefusedError, TvError, WrongTvKindError } from './tvError';

/** The cause and the next step, with the names that a TV of `kind` uses in its own menus. */
export function describeTvError(error: unknown, kind: TvKind): string {
  if (!(error instanceof TvError)) return t('errors.unexpected');
  if (error.errorCode === 'power_off_failed') return t('tv.errors.power_off_failed');
  if (kind === 'cec') return describeCecError(error);
  if (error instanceof RegistrationRefusedError)
    return t('tv.errors.refused', { reason: error.reason });
  if (error instanceof WrongTvKindError) {
    return t('tv.errors.wrong_kind', {
      expected: t(`tv.kindPhrase.${error.expectedKind}`),
      actual: t(`tv.kindPhrase.${error.actualKind}`),
    });
  }
  if (error.errorCode === 'wake_unavailable' && kind === 'googletv')
    return t('tv.macAddress.missing');
  switch (error.errorCode) {
    case 'denied':
    case 'timed_out':
    case 'power_on_failed':
      return t(`tv.errors.${error.errorCode}.${kind}`);
    default:
      return t(`tv.errors.${error.errorCode}`);
  }
}

/** An error with a cause comes from the box, and one without from the TV. */
function describeCecError({ errorCode, cause }: TvError): string {
  if (errorCode === 'cancelled' || errorCode === 'unsupported') return t(`tv.errors.${errorCode}`);
  if (errorCode === 'power_on_failed') return t('tv.cec.errors.stayedOff');
  if (hasErrorCode(cause, 'unsupported')) return t('tv.cec.errors.noAdapter');
  if (cause === undefined) return t('tv.cec.errors.noAnswer');
  return t('tv.cec.errors.boxFailed', { cause: describeWakeError(cause) });
}
