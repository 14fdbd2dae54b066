import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useOsStatus } from '../../hooks/useBootQuery';
import type { CheckFailure, Fix } from '../../services/diagnosis/diagnosis.types';
import { isSessionCause } from '../../services/diagnosis/verdict';
import { colors } from '../../theme';
import { formatTimeAgo } from '../../utils/formatTime';
import { useResultValues } from './useResultValues';
import { VerdictCard } from './VerdictCard';

const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  failure: CheckFailure;
  fix: Fix | null;
  /** The button of `fix`, and other buttons. */
  children: ReactNode;
}

export function CauseCard({ failure, fix, children }: Props) {
  const { title, message } = useCauseText(failure, fix);
  const color = isSessionCause(failure.cause) ? colors.danger : colors.caution;
  return (
    <VerdictCard color={color} title={title} message={message}>
      {children}
    </VerdictCard>
  );
}

/** Explains `failure`. For a session that has not worked since an OS update, it names the update. */
function useCauseText(failure: CheckFailure, fix: Fix | null): { title: string; message: string } {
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
  const isRollbackOffered = fix?.kind === 'run_action' && fix.action.id === 'roll-back-os';
  const message = t('diagnosis.afterUpdate', {
    osName: name,
    timeAgo: formatTimeAgo(unverifiedUpdateAt, currentTimeMs),
    context: isRollbackOffered ? 'rollback' : (rollbackAction?.unsupportedReason ?? undefined),
  });
  return { title, message };
}
