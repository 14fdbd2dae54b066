import type { BoxAction } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useActions } from '../../hooks/useActions';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useHasCapability } from '../../hooks/useHasCapability';
import { PLACEHOLDER_ACTIONS } from '../../services/actions/actionRules';
import { ReportLink } from '../report/ReportLink';
import { SleepSheet } from '../sleep/SleepSheet';
import { ActionGroups, ActionGroupsSkeleton } from './ActionGroups';
import { RollbackNotice } from './RollbackNotice';
import { RunActionSheet } from './RunActionSheet';
import { TroubleshootTiles } from './TroubleshootTiles';

export function ActionsScreen() {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();
  const canRollBack = useHasCapability('os-rollback');
  // The agent checks support again for each request, so a failed refresh need not hide Reboot.
  const { lastData: actions, error, refetch } = useActions();
  const [selectedAction, setSelectedAction] = useState<BoxAction | null>(null);

  const closeSheet = () => setSelectedAction(null);

  function renderSheet(action: BoxAction) {
    // The Sleep sheet confirms once, so it does not apply when an agent rates Sleep as destructive.
    if (action.id === 'suspend' && action.danger !== 'destructive') {
      return <SleepSheet onClose={closeSheet} />;
    }
    return <RunActionSheet action={action} onClose={closeSheet} />;
  }

  function renderActions() {
    if (actions || !isAvailable) {
      return <ActionGroups actions={actions ?? PLACEHOLDER_ACTIONS} onSelect={setSelectedAction} />;
    }
    if (!error) return <ActionGroupsSkeleton />;
    return (
      <ErrorState title={t('actions.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Actions')} />
      <ScreenScrollView>
        <BoxStatusBanner />
        <RollbackNotice />
        <TroubleshootTiles />
        <ReportLink />
        {renderActions()}
        {isAvailable && !canRollBack && (
          <UpdateAgentNotice message={t('actions.needsNewerAgent')} />
        )}
      </ScreenScrollView>
      {selectedAction && renderSheet(selectedAction)}
    </ScreenFrame>
  );
}
