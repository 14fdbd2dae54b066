import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentClient } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/agent/agentError';
import {
  clearShaderCaches,
  fetchShaderCacheUsage,
  fetchStorageListing,
} from '../../services/agent/api/storage.api';
import { formatBytes } from '../../utils/formatSize';

// The listing is polled because the user confirms an uninstall on the TV.
const REFETCH_INTERVAL_MS = 3000;

/** What fills the disk at `mount`, or the home disk. */
export function useStorage(mount: string | undefined) {
  const { t } = useTranslation();
  const client = useAgentClient();
  const { showToast, showErrorToast } = useToast();
  const listingQuery = useAgentQuery(
    `storage:${mount ?? ''}`,
    () => fetchStorageListing(client, mount),
    { refetchIntervalMs: REFETCH_INTERVAL_MS },
  );
  const cacheQuery = useAgentQuery(`shaderCaches:${mount ?? ''}`, () =>
    fetchShaderCacheUsage(client, mount),
  );

  // Measuring is too slow to poll, so it repeats only when a game, and so its cache, is removed.
  const gameCount = listingQuery.data?.games.length;
  const { refetch: measureCaches } = cacheQuery;
  useEffect(() => {
    if (gameCount !== undefined) void measureCaches();
  }, [gameCount, measureCaches]);

  async function clearCaches() {
    const { disk: diskBefore } = await fetchStorageListing(client, mount);
    const result = await clearShaderCaches(client, mount);
    const { disk: diskAfter } = await fetchStorageListing(client, mount);
    return { ...result, hasFreedSpace: diskAfter.usedGb < diskBefore.usedGb };
  }

  const clearMutation = useMutation({
    mutationFn: clearCaches,
    onSuccess({ deletedBytes, skippedAppIds, hasFreedSpace }) {
      const size = formatBytes(deletedBytes);
      if (deletedBytes > 0 && !hasFreedSpace) {
        showToast('info', t('storage.shaders.clearedWithoutEffect', { size }));
      } else if (skippedAppIds.length > 0) {
        showToast('info', t('storage.shaders.clearedExceptRunning', { size }));
      } else {
        showToast('success', t('storage.shaders.cleared', { size }));
      }
    },
    onError(error) {
      if (hasErrorCode(error, 'internal_error')) showToast('error', t('storage.shaders.failed'));
      else showErrorToast(error);
    },
    onSettled: () => Promise.all([listingQuery.refetch(), measureCaches()]),
  });

  return { listingQuery, cacheQuery, clearMutation };
}
