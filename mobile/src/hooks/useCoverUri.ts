import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getCoverKey } from '../store/coverStore';
import { runBestEffort } from '../utils/runBestEffort';
import { useAppRuntime } from './useAppRuntime';
import { useBoxStatus } from './useBoxStatus';
import { useCanConnect } from './usePhoneMonitor';

/**
 * The URI of a cover's cached file, or null. It downloads only while visible on the focused screen:
 * socket data is decoded on the JavaScript thread, where it would delay controller input.
 */
export function useCoverUri(
  boxId: string,
  coverUrl: string | null,
  isVisible = true,
): string | null {
  const { coverStore } = useAppRuntime();
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();
  const isOnline = useBoxStatus(boxId) === 'online';
  const canDownload = isVisible && isFocused && canConnect && isOnline;
  const fileUri = useStore(coverStore, ({ fileUris }) =>
    coverUrl === null ? null : (fileUris[getCoverKey(boxId, coverUrl)] ?? null),
  );

  // `fileUri` is a dependency, so that a cover that is evicted while visible loads again.
  useEffect(() => {
    if (coverUrl === null) return;
    let isCancelled = false;
    const shouldDownload = () => canDownload && !isCancelled;
    runBestEffort(coverStore.getState().loadCover({ boxId, coverUrl, shouldDownload }));
    return () => {
      isCancelled = true;
    };
  }, [boxId, canDownload, coverStore, coverUrl, fileUri]);

  return fileUri;
}
