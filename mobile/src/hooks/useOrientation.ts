import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { runBestEffort } from '../utils/runBestEffort';

// Android's own definition of a tablet. Every iPad is above it, and every iPhone below.
const TABLET_MIN_SIDE_PT = 600;

export function lockDefaultOrientation(): void {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_PT;
  runBestEffort(lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP));
}

/** Locks a phone to portrait and lets a tablet rotate. */
export function useDefaultOrientation(): void {
  useEffect(lockDefaultOrientation, []);
}
