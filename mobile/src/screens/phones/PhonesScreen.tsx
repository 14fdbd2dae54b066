import { PHONES_CAPABILITY } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useHasCapability } from '../../hooks/useHasCapability';
import { fetchPhones } from '../../services/agent/api/phones.api';
import { InviteRow } from './InviteRow';
import { PhoneRow } from './PhoneRow';

const REFETCH_INTERVAL_MS = 2000;

export function PhonesScreen() {
  const { t } = useTranslation();
  const hasCapability = useHasCapability(PHONES_CAPABILITY);
  const isBoxAvailable = useIsBoxAvailable();
  const box = useActiveBox();

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('phones.title')} />
      <ScreenScrollView>
        <BoxStatusBanner />
        {isBoxAvailable && !hasCapability && (
          <UpdateAgentNotice message={t('phones.needsUpdate')} />
        )}
        {isBoxAvailable && hasCapability && (
          <>
            <SectionHeader title={t('phones.summary', { name: box.name })} />
            <PhoneList />
          </>
        )}
        {hasCapability && (
          <>
            <SectionHeader title={t('phones.add')} />
            <ListGroup>
              <InviteRow access="guest" />
              <InviteRow access="full" />
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

function PhoneList() {
  const { t } = useTranslation();
  const {
    data: phones,
    error,
    isError,
    refetch,
  } = useAgentQuery('phones', fetchPhones, {
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });

  if (isError) {
    return (
      <ErrorState title={t('phones.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }
  if (!phones) return <SkeletonList rowCount={2} />;
  return (
    <ListGroup>
      {phones.map((phone) => (
        <PhoneRow key={phone.id} phone={phone} refetchPhones={refetch} />
      ))}
    </ListGroup>
  );
}
