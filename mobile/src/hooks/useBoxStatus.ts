import { useShallow } from 'zustand/react/shallow';
import { getEffectiveStatus } from '../services/polling/liveState';
import type { BoxStatus } from '../types/box.types';
import { useActiveBox } from './useActiveBox';
import { usePhoneStore, useTelemetryStore } from './useStores';

export function useBoxStatus(boxId: string): BoxStatus {
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  return useTelemetryStore((state) =>
    getEffectiveStatus(state.liveStates[boxId], isOnLocalNetwork),
  );
}

export function useAllBoxStatuses(): BoxStatus[] {
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  return useTelemetryStore(
    useShallow(({ liveStates }) =>
      Object.values(liveStates).map((state) => getEffectiveStatus(state, isOnLocalNetwork)),
    ),
  );
}

/** False while the active box can take no request, which is when `BoxStatusBanner` shows. */
export function useIsBoxAvailable(): boolean {
  const status = useBoxStatus(useActiveBox().id);
  return status === 'online' || status === 'connecting' || status === 'agent_error';
}
