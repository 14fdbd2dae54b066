import { t } from 'i18next';
import { hasErrorCode } from '../../agent/agentError';
import { describeWakeError } from '../../wake/wake.service';
import type { TvError } from '../tvError';

/** An error with a cause comes from the box, and one without from the TV. */
export function describeCecError({ errorCode, cause }: TvError): string {
  if (errorCode === 'cancelled' || errorCode === 'unsupported') return t(`tv.errors.${errorCode}`);
  if (errorCode === 'power_on_failed') return t('tv.cec.errors.stayedOff');
  if (hasErrorCode(cause, 'unsupported')) return t('tv.cec.errors.noAdapter');
  if (cause === undefined) return t('tv.cec.errors.noAnswer');
  return t('tv.cec.errors.boxFailed', { cause: describeWakeError(cause) });
}
