import { t } from 'i18next';
import { describeCecError } from './cec/describeCecError';
import type { TvKind } from './tv.types';
import { RegistrationRefusedError, TvError, WrongTvKindError } from './tvError';

/** The cause and the next step, with the names that a TV of `kind` uses in its own menus. */
export function describeTvError(error: unknown, kind: TvKind): string {
  if (!(error instanceof TvError)) return t('errors.unexpected');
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
