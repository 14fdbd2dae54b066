import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Skeleton, SkeletonGroup, SkeletonLine, SkeletonRows } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { hasErrorCode } from '../../services/agent/agentError';
import { colors, radii, spacing } from '../../theme';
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
    if (!isBoxAvailable) return null;
    if (!error) return <DiskContentsSkeleton />;
    if (hasErrorCode(error, 'command_failed')) {
      return (
        <EmptyState
          icon="hard-drive"
          color={colors.caution}
          title={t('storage.unresponsive.title')}
          message={t('storage.unresponsive.message')}
          action={{ label: t('common.checkAgain'), onPress: () => void refetch() }}
        />
      );
    }
    return (
      <ErrorState title={t('storage.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }

  if (!listing) {
    return (
      <ScreenScrollView>
        <BoxStatusBanner isAlone />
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

function DiskContentsSkeleton() {
  return (
    <SkeletonGroup style={styles.stack}>
      <Card style={styles.stack}>
        <SkeletonLine variant="reading" width="45%" />
        <Skeleton style={styles.meter} />
        <SkeletonLine variant="secondary" width="80%" />
      </Card>
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={6} shape="cover" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  meter: { height: 12, borderRadius: radii.pill },
});
