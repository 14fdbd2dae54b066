import { useStore } from 'zustand';
import { fetchWakeOnLanStatus } from '../services/agent/api/wakeOnLan.api';
import { describeWakeError } from '../services/wake/wake.service';
import { getWakeSupport, type WakeSupport } from '../services/wake/wakeRules';
import type { Box } from '../types/box.types';
import { useActiveBox } from './useActiveBox';
import { useAgentQuery } from './useAgentQuery';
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

/** Whether the active box is set up for Wake-on-LAN. Undefined until the box has been asked. */
export function useWakeSupport(): WakeSupport | undefined {
  const { macAddresses } = useActiveBox();
  const { data, isPending } = useAgentQuery('wakeOnLan', fetchWakeOnLanStatus);
  return isPending ? undefined : getWakeSupport(data, macAddresses);
}
