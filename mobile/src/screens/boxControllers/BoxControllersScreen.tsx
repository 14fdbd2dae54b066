import { PHONES_CAPABILITY } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { CautionText } from '../../components/CautionText';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useHasCapability } from '../../hooks/useHasCapability';
import { fetchBluetoothState, fetchControllers } from '../../services/agent/api/controllers.api';
import { listBondedPads } from '../../services/controllers/controllerRules';
import { InviteRow } from '../phones/InviteRow';
import { ControllerSections } from './ControllerSections';
import { PairControllerRow } from './PairControllerRow';

const REFETCH_INTERVAL_MS = 2000;

export function BoxControllersScreen() {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();
  const hasCapability = useHasCapability('controllers');
  const canInviteGuest = useHasCapability(PHONES_CAPABILITY);
  const queryOptions = { refetchIntervalMs: REFETCH_INTERVAL_MS, isEnabled: hasCapability };
  const controllers = useAgentQuery('controllers', fetchControllers, queryOptions);
  const bluetooth = useAgentQuery('bluetooth', fetchBluetoothState, queryOptions);
  const [isEditing, setIsEditing] = useState(false);
  const bondedPads = listBondedPads(bluetooth.data?.pads ?? []);

  function renderControllers() {
    if (controllers.isError) {
      return (
        <ErrorState
          title={t('controllers.loadFailed')}
          error={controllers.error}
          onRetry={() => void controllers.refetch()}
        />
      );
    }
    if (!controllers.data) return <SkeletonList rowCount={2} />;
    return (
      <>
        <ControllerSections
          controllers={controllers.data}
          bondedPads={bondedPads}
          isEditing={isEditing}
        />
        {bluetooth.isError && <CautionText message={t('controllers.bluetoothLoadFailed')} />}
      </>
    );
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('controllers.title')}>
        {(isEditing || bondedPads.length > 0) && (
          <TextButton
            label={t(isEditing ? 'common.done' : 'common.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </StackHeader>
      <ScreenScrollView>
        <BoxStatusBanner />
        {isAvailable && !hasCapability && (
          <UpdateAgentNotice message={t('controllers.needsNewerAgent')} />
        )}
        {isAvailable && hasCapability && (
          <>
            <SectionHeader title={t('controllers.connected')} />
            {renderControllers()}
          </>
        )}
        {hasCapability && (
          <>
            <SectionHeader title={t('controllers.addPlayer')} />
            <ListGroup>
              <PairControllerRow bluetooth={bluetooth.data} />
              {canInviteGuest && <InviteRow access="guest" />}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
