import { useStore } from 'zustand';
import { describeWakeError } from '../services/wake/wake.service';
import type { Box } from '../types/box.types';
import { useAppRuntime } from './useAppRuntime';

/** Every screen that shows `box` shares one attempt. */
export function useWake(box: Box) {
  const { wakeStore } = useAppRuntime();
  const attempt = useStore(wakeStore, (state) => state.attempts[box.id]);
  return {
    startWake: () => void wakeStore.getState().startWake(box),
    /** Null unless the box is being woken. */
    startedAtMs: attempt?.status === 'waking' ? attempt.startedAtMs : null,
    errorMessage: attempt?.status === 'failed' ? describeWakeError(attempt.error) : null,
  };
}
