import type { BoxAction } from '@armrest/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBootNotice } from '../../hooks/useBootQuery';
import { useIsBehindFormSheet } from '../../components/layout/useFormSheet';
import { useLiveState } from '../../hooks/useLiveState';
import { fetchUncleanShutdown } from '../../services/agent/api/report.api';
import { isSessionCause } from '../../services/diagnosis/verdict';
import { colors } from '../../theme';
import { RollbackNotice } from '../actions/RollbackNotice';
import { RunActionSheet } from '../actions/RunActionSheet';
import { VerdictCard } from '../diagnosis/VerdictCard';
import { FailedServiceRow } from './FailedServiceRow';
import { FaultCard } from './FaultCard';
import { UncleanShutdownRow } from './UncleanShutdownRow';
import { useBoxHealth } from './useBoxHealth';

interface Props {
  /** The games section. It is omitted while nothing runs and the session cannot start a game. */
  children: ReactNode;
}

/** The active box's faults with their fixes. A healthy box has none. */
export function AttentionCards({ children }: Props) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const isPlaying = useLiveState(boxId, ({ telemetry }) => Boolean(telemetry?.nowPlaying));
  const { verdict, failedUnits } = useBoxHealth();
  const showsVerdict = !useIsBehindFormSheet();
  const shutdown = useBootNotice('last-shutdown', 'shutdown', fetchUncleanShutdown);
  // The sheet is rendered here, so that it stays open when a crash loop changes the verdict.
  const [selectedAction, setSelectedAction] = useState<BoxAction | null>(null);
  const isSessionDown =
    verdict.status === 'failed' ? isSessionCause(verdict.cause) : verdict.status === 'recovering';

  return (
    <>
      <RollbackNotice />
      {showsVerdict && verdict.status === 'failed' && (
        <FaultCard failure={verdict} onSelectAction={setSelectedAction} />
      )}
      {showsVerdict && verdict.status === 'recovering' && (
        <VerdictCard
          color={colors.brand}
          title={t('dashboard.recovering.title')}
          message={t('dashboard.recovering.message', { name })}
          isBusy
        />
      )}
      {(shutdown.notice !== null || failedUnits.length > 0) && (
        <ListGroup>
          {shutdown.notice && (
            <UncleanShutdownRow shutdown={shutdown.notice} onDismiss={shutdown.dismissNotice} />
          )}
          {failedUnits.map((unit) => (
            <FailedServiceRow key={unit} unit={unit} />
          ))}
        </ListGroup>
      )}
      {(isPlaying || !isSessionDown) && children}
      {selectedAction && (
        <RunActionSheet action={selectedAction} onClose={() => setSelectedAction(null)} />
      )}
    </>
  );
}
