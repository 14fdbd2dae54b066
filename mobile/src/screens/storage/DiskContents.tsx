import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SkeletonList } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { colors } from '../../theme';
import { DiskUsageCard } from './DiskUsageCard';
import { ShaderCacheRow } from './ShaderCacheRow';
import { StoredGameList } from './StoredGameList';
import { useStorage } from './useStorage';

export function DiskContents({ mount }: { mount: string | undefined }) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { listingQuery, cacheQuery, clearMutation } = useStorage(mount);
  const { data: listing, error, refetch } = listingQuery;
  const shaderCacheBytes = cacheQuery.data?.sizeBytes;

  function renderPlaceholder() {
    if (!isBoxAvailable) {
      return (
        <EmptyState
          icon="hard-drive"
          color={colors.textSecondary}
          title={t('storage.unavailable.title')}
          message={t('storage.unavailable.message')}
        />
      );
    }
    if (!error) return <SkeletonList rowCount={7} />;
    return (
      <ErrorState title={t('storage.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }

  if (!listing) {
    return (
      <ScreenScrollView>
        <BoxStatusBanner />
        {renderPlaceholder()}
      </ScreenScrollView>
    );
  }
  return (
    <StoredGameList games={listing.games}>
      <DiskUsageCard listing={listing} shaderCacheBytes={shaderCacheBytes ?? 0} />
      <ShaderCacheRow
        sizeBytes={shaderCacheBytes}
        hasMeasurementFailed={cacheQuery.isError}
        isClearing={clearMutation.isPending}
        onClear={() => clearMutation.mutate()}
      />
    </StoredGameList>
  );
}
