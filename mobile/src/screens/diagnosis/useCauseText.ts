import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useOsStatus } from '../../hooks/useOsStatus';
import type { CheckFailure } from '../../services/diagnosis/diagnosis.types';
import { isSessionCause } from '../../services/diagnosis/verdict';
import { formatTimeAgo } from '../../utils/formatTime';
import { useResultValues } from './useResultValues';

const CLOCK_INTERVAL_MS = 60_000;

/** Explains `failure`. For a session that has not worked since an OS update, it names the update. */
export function useCauseText(failure: CheckFailure): { title: string; message: string } {
  const { t } = useTranslation();
  const values = useResultValues(failure);
  const os = useOsStatus();
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const { cause } = failure;

  const title = t(`diagnosis.causes.${cause}.title`, values);
  if (!os?.unverifiedUpdateAt || !isSessionCause(cause)) {
    return { title, message: t(`diagnosis.causes.${cause}.message`, values) };
  }
  const { name, rollbackAction, unverifiedUpdateAt } = os;
  const message = t('diagnosis.afterUpdate', {
    osName: name,
    timeAgo: formatTimeAgo(unverifiedUpdateAt, currentTimeMs),
    context: rollbackAction ? (rollbackAction.unsupportedReason ?? 'rollback') : undefined,
  });
  return { title, message };
}
