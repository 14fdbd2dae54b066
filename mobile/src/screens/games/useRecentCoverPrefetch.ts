import type { Game } from '@armrest/shared';
import { useEffect } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { runBestEffort } from '../../utils/runBestEffort';

/**
 * Downloads the recent games' covers whether or not they are visible, so that they show while the
 * box sleeps. It pauses while the input channel is open, because a download would delay input.
 */
export function useRecentCoverPrefetch(boxId: string, games: readonly Game[] | undefined): void {
  const { coverStore } = useAppRuntime();
  const canConnect = useCanConnect();
  const isOnline = useBoxStatus(boxId) === 'online';
  const isChannelClosed = useChannelStatus(({ state }) => state === 'closed');
  const canDownload = canConnect && isOnline && isChannelClosed;

  useEffect(() => {
    if (!games || !canDownload) return;
    let isCancelled = false;
    runBestEffort(coverStore.getState().loadRecentCovers(boxId, games, () => !isCancelled));
    return () => {
      isCancelled = true;
    };
  }, [boxId, canDownload, coverStore, games]);
}
