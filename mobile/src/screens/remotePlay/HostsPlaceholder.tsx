import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Replaces the Remote Play content while the hosts' current state is unknown. */
export function HostsPlaceholder({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();

  if (!isBoxAvailable) return null;
  if (!error) return <SkeletonList rowCount={2} />;
  return <ErrorState title={t('remotePlay.loadFailed')} error={error} onRetry={onRetry} />;
}
