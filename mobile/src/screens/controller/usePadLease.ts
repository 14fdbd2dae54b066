import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { InputChannel } from '../../services/input/inputChannel';

/** Keeps the phone's pad plugged into the box while `isNeeded` is true and the screen is focused. */
export function usePadLease(channel: InputChannel, isNeeded: boolean): void {
  const { inputChannels } = useAppRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isNeeded) return inputChannels.retainPad(channel);
  }, [channel, inputChannels, isFocused, isNeeded]);
}
