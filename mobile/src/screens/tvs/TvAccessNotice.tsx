import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useTvsStore } from '../../hooks/useTvs';
import { describeTvError } from '../../services/tv/describeTvError';
import type { Tv } from '../../services/tv/tv.types';
import { CertificateChangedError, type TvError } from '../../services/tv/tvError';

interface Props {
  tv: Tv;
  error: TvError;
}

/** Says why the TV's address gives this phone no session, and asks about a changed certificate. */
export function TvAccessNotice({ tv, error }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const changeEndpoint = useTvsStore((state) => state.changeEndpoint);
  const { mutate: trustCertificate } = useSaveMutation((certFingerprint: string) =>
    changeEndpoint(tv, { certFingerprint }),
  );

  if (error instanceof CertificateChangedError) {
    return (
      <NoticeCard
        icon="shield"
        title={t('tv.certificate.title', { name: tv.name })}
        message={t('tv.certificate.message')}
      >
        <Button
          label={t('tv.certificate.trust')}
          variant="secondary"
          isCompact
          onPress={() => trustCertificate(error.certFingerprint)}
        />
      </NoticeCard>
    );
  }
  return (
    <NoticeCard
      icon="alert-triangle"
      title={t('tv.details.noAccess')}
      message={describeTvError(error, tv.kind)}
    >
      {error.errorCode !== 'refused' && (
        <Button
          label={t('tv.details.findAndPair')}
          isCompact
          onPress={() => navigation.navigate('AddTv', { tvId: tv.id })}
        />
      )}
    </NoticeCard>
  );
}
