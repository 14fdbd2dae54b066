import { useIsFocused } from '@react-navigation/native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { runBestEffort } from '../utils/runBestEffort';

// Android's own definition of a tablet. Every iPad is above it, and every iPhone below.
const TABLET_MIN_SIDE_PT = 600;

function lockDefaultOrientation(): void {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_PT;
  runBestEffort(lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP));
}

/** Locks a phone to portrait and lets a tablet rotate. */
export function useDefaultOrientation(): void {
  useEffect(lockDefaultOrientation, []);
}

/** Locks landscape while `isEnabled` holds and the calling screen is focused. */
export function useLandscapeOrientation(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    runBestEffort(lockAsync(OrientationLock.LANDSCAPE));
    return lockDefaultOrientation;
  }, [isEnabled, isFocused]);
}
