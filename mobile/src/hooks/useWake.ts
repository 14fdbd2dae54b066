import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Tv, TvClient } from '../services/tv/tv.types';
import { isShowingPicture, needsUserAction } from '../services/tv/tvStatus';
import type { Box } from '../types/box.types';
import { useAppRuntime } from './useAppRuntime';
import { useTvState } from './useTvs';

/** Every screen that shows a box or a TV shares its one attempt. */
function useWakeAttempt(deviceId: string) {
  const attempt = useStore(useAppRuntime().wakeStore, (state) => state.attempts[deviceId]);
  return {
    /** Null unless the device is being woken. */
    startedAtMs: attempt?.status === 'waking' ? attempt.startedAtMs : null,
    errorMessage: attempt?.status === 'failed' ? attempt.errorMessage : null,
  };
}

export function useWake(box: Box) {
  const { wakeController } = useAppRuntime();
  return { ...useWakeAttempt(box.id), startWake: () => void wakeController.startBoxWake(box) };
}

/** A failure names a setting to look for on the TV, so its message stays until the TV is on. */
export function useTvPowerOn(tv: Tv, client: TvClient) {
  const { wakeController, wakeStore } = useAppRuntime();
  const { startedAtMs, errorMessage } = useWakeAttempt(tv.id);
  const isTvAwake = useTvState(
    client,
    (state) => isShowingPicture(state) || needsUserAction(state),
  );

  useEffect(() => {
    if (isTvAwake && errorMessage !== null) wakeStore.getState().clearFailure(tv.id);
  }, [errorMessage, isTvAwake, tv.id, wakeStore]);

  return {
    turnOnTv: () => void wakeController.startTvWake(tv, client),
    isTurningOn: startedAtMs !== null,
    errorMessage,
  };
}
