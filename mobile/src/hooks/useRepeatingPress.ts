import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useHaptics } from './useHaptics';
import { useCanConnect } from './usePhoneMonitor';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 160;

/**
 * The props of a pressable that calls `onStep` once for a tap and repeatedly while it is held. A
 * tap counts on release, so a scroll that starts on the key sends nothing.
 */
export function useRepeatingPress(onStep: () => void, isDisabled: boolean) {
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const canRepeat = useCanConnect() && isFocused && !isDisabled;
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);

  // Stop on blur, backgrounding and unmount, because the release event can be lost then.
  useEffect(() => () => clearInterval(timerRef.current), [canRepeat]);

  function stopRepeating() {
    clearInterval(timerRef.current);
  }

  function startRepeating() {
    stopRepeating();
    if (!canRepeat) return;
    playHaptic();
    onStep();
    timerRef.current = setInterval(onStep, REPEAT_INTERVAL_MS);
  }

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress: startRepeating,
    onPressOut: stopRepeating,
  };
}
