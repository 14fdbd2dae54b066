import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { use, useCallback } from 'react';
import { runBestEffort } from '../utils/runBestEffort';
import { AppRuntimeContext } from './useAppRuntime';

/** Returns a stable function that plays a light haptic when the preference is on. */
export function useHaptics(): () => void {
  // The recovery screen has buttons but no runtime.
  const preferencesStore = use(AppRuntimeContext)?.preferencesStore;
  return useCallback(() => {
    if (preferencesStore?.getState().haptics) runBestEffort(impactAsync(ImpactFeedbackStyle.Light));
  }, [preferencesStore]);
}
