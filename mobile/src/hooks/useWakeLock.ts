import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { runBestEffort } from '../utils/runBestEffort';

/** Keeps the screen on. `useKeepAwake` would last until unmount, and a hidden tab stays mounted. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    runBestEffort(activateKeepAwakeAsync(tag));
    return () => runBestEffort(deactivateKeepAwake(tag));
  }, [isEnabled, tag]);
}
