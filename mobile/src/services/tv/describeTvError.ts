import { t } from 'i18next';
import { describeCecError } from './cec/describeCecError';
import type { TvKind } from './tv.types';
import { TvError } from './tvError';

/** The cause and the next step, with the names that a TV of `kind` uses in its own menus. */
export function describeTvError(error: unknown, kind: TvKind): string {
  if (!(error instanceof TvError)) return t('errors.unexpected');
  if (kind === 'cec') return describeCecError(error);
  switch (error.errorCode) {
    case 'denied':
    case 'timed_out':
    case 'wrong_kind':
    case 'power_on_failed':
      return t(`tv.errors.${error.errorCode}.${kind}`);
    default:
      return t(`tv.errors.${error.errorCode}`);
  }
}
