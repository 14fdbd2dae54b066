import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { use, useCallback } from 'react';
import { Platform } from 'react-native';
import { runBestEffort } from '../utils/runBestEffort';
import { AppRuntimeContext } from './useAppRuntime';

/** On Android `impactAsync` is a 50 ms vibration, so the system's key press effect is used. */
function playKeyHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

/** Returns a stable function that plays a light haptic when the preference is on. */
export function useHaptics(): () => void {
  // The recovery screen has buttons but no runtime.
  const preferencesStore = use(AppRuntimeContext)?.preferencesStore;
  return useCallback(() => {
    if (preferencesStore?.getState().haptics) runBestEffort(playKeyHaptic());
  }, [preferencesStore]);
}
