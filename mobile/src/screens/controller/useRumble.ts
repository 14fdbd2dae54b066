import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { usePreferencesStore } from '../../hooks/useStores';
import type { InputChannel } from '../../services/input/inputChannel';
import { playRumble } from '../../services/input/rumblePlayer';
import { runBestEffort } from '../../utils/runBestEffort';

function selectImpactStyle(strength: number): ImpactFeedbackStyle {
  if (strength > 2 / 3) return ImpactFeedbackStyle.Heavy;
  return strength > 1 / 3 ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light;
}

/** Vibrates the phone with the pad of `channel`, while `isActive` and the haptics setting are on. */
export function useRumble(channel: InputChannel, isActive: boolean): void {
  const isEnabled = usePreferencesStore((state) => state.haptics) && isActive;
  useEffect(() => {
    if (!isEnabled) return;
    return playRumble(channel, (strength) =>
      runBestEffort(impactAsync(selectImpactStyle(strength))),
    );
  }, [channel, isEnabled]);
}
