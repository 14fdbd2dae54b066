import { useIsFocused } from '@react-navigation/native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { lockDefaultOrientation } from '../../hooks/useOrientation';
import { runBestEffort } from '../../utils/runBestEffort';

/** Locks landscape while `isEnabled` holds and the calling screen is focused. */
export function useLandscapeOrientation(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    runBestEffort(lockAsync(OrientationLock.LANDSCAPE));
    return lockDefaultOrientation;
  }, [isEnabled, isFocused]);
}
