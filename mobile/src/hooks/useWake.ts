import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Tv, TvClient } from '../services/tv/tv.types';
import { isShowingPicture, needsUserAction } from '../services/tv/tvStatus';
import { useAppRuntime } from './useAppRuntime';
import { useTvState } from './useTvs';

/** A failure names a setting to look for on the TV, so its message stays until the TV is on. */
export function useTvPowerOn(tv: Tv, client: TvClient) {
  const { wakeController, wakeStore } = useAppRuntime();
  const attempt = useStore(wakeStore, (state) => state.attempts[tv.id]);
  const errorMessage = attempt?.status === 'failed' ? attempt.errorMessage : null;
  const isTvAwake = useTvState(
    client,
    (state) => isShowingPicture(state) || needsUserAction(state),
  );

  useEffect(() => {
    if (isTvAwake && errorMessage !== null) wakeStore.getState().clearFailure(tv.id);
  }, [errorMessage, isTvAwake, tv.id, wakeStore]);

  return {
    turnOnTv: () => void wakeController.startTvWake(tv, client),
    isTurningOn: attempt?.status === 'waking',
    errorMessage,
  };
}
