import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useHasCapability } from '../../hooks/useHasCapability';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { useSavedTvs, useTvsStore } from '../../hooks/useTvs';
import { fetchCecStatus } from '../../services/agent/api/cec.api';
import { describeError } from '../../services/agent/describeError';
import { describeTvError } from '../../services/tv/describeTvError';
import { TvError } from '../../services/tv/tvError';
import { colors } from '../../theme';

const REFETCH_INTERVAL_MS = 3000;

/** Adds the TV on the active box's HDMI-CEC adapter, or says why there is none to add. */
export function CecTvOffer() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { id: boxId, name } = useActiveBox();
  const isBoxAvailable = useIsBoxAvailable();
  const hasCapability = useHasCapability('cec');
  const isSaved = useSavedTvs().some(({ adapterBoxId }) => adapterBoxId === boxId);
  const addCecTv = useTvsStore((state) => state.addCecTv);
  const status = useAgentQuery('cec', fetchCecStatus, {
    isEnabled: hasCapability && !isSaved,
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => addCecTv(boxId, t('tv.cec.defaultName', { name })),
  });
  if (isSaved && !isPending) return null;

  function addTv() {
    mutate(undefined, {
      onSuccess(tv) {
        showToast('success', t('tv.pairing.added', { name: tv.name }));
        navigation.replace('TvDetails', { tvId: tv.id });
      },
    });
  }

  function getSubtitle(): string {
    if (isPending) return t('tv.cec.adding');
    if (!isBoxAvailable) return t('tv.cec.adapter.boxUnavailable');
    if (status.error) return describeError(status.error);
    return t(`tv.cec.adapter.${status.data?.adapter ?? 'checking'}`);
  }

  const isReady = status.data?.adapter === 'ready';
  return (
    <>
      <SectionHeader title={t('tv.cec.title')} />
      {error && (
        <NoticeCard
          icon="alert-triangle"
          title={t('tv.cec.failed')}
          message={
            error instanceof TvError ? describeTvError(error, 'cec') : t('errors.saveFailed')
          }
        />
      )}
      {hasCapability ? (
        <ListGroup>
          <ListRow
            leading={
              <IconTile icon="link" color={isReady ? colors.violet : colors.textSecondary} />
            }
            title={t('tv.cec.offer', { name })}
            subtitle={getSubtitle()}
            isDisabled={!isReady || isPending}
            onPress={addTv}
          />
        </ListGroup>
      ) : (
        <UpdateAgentNotice message={t('tv.cec.needsUpdate')} />
      )}
    </>
  );
}
