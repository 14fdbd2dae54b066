import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useTvsStore } from '../../hooks/useTvs';
import { describeTvError } from '../../services/tv/describeTvError';
import type { Tv, TvIdentity } from '../../services/tv/tv.types';
import { ApprovalRequiredError, type TvError } from '../../services/tv/tvError';

interface Props {
  tv: Tv;
  error: TvError;
}

/** Says why the TV's address gives this phone no session, and asks about an unapproved identity. */
export function TvAccessNotice({ tv, error }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const changeEndpoint = useTvsStore((state) => state.changeEndpoint);
  const { mutate: approveIdentity } = useSaveMutation((identity: Partial<TvIdentity>) =>
    changeEndpoint(tv, identity),
  );

  if (error instanceof ApprovalRequiredError) {
    const cause = error.errorCode === 'unverified' ? 'unverified' : 'certificateChanged';
    return (
      <NoticeCard
        icon="key"
        title={t('tv.approval.title', { name: tv.name })}
        message={t(`tv.approval.${cause}`)}
      >
        <Button
          label={t('tv.approval.trust')}
          variant="secondary"
          isCompact
          onPress={() => approveIdentity(error.identity)}
        />
      </NoticeCard>
    );
  }
  const needsPairing = error.errorCode !== 'refused';
  return (
    <NoticeCard
      icon={needsPairing ? 'key' : 'alert-triangle'}
      title={t('tv.details.noAccess')}
      message={describeTvError(error, tv.kind)}
    >
      {needsPairing && (
        <Button
          label={t('tv.pairAgain')}
          isCompact
          onPress={() => navigation.navigate('AddTv', { tvId: tv.id })}
        />
      )}
    </NoticeCard>
  );
}
