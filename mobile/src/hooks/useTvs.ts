import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';
import { describeTvError } from '../services/tv/describeTvError';
import type { Tv, TvClient, TvKind, TvState } from '../services/tv/tv.types';
import { CLOSED_TV_STATE } from '../services/tv/tvConnection';
import { hasTvErrorCode } from '../services/tv/tvError';
import { isShowingPicture, needsUserAction } from '../services/tv/tvStatus';
import { findLinkedTv, findTv, type TvsState } from '../store/tvsStore';
import { useActiveBoxId } from './useActiveBox';
import { useAppRuntime } from './useAppRuntime';
import { useCanConnect } from './usePhoneMonitor';
import { useToast } from './useToast';

const NO_CLIENT_STORE = createStore(() => CLOSED_TV_STATE);

export function useTvsStore<T>(selector: (state: TvsState) => T): T {
  return useStore(useAppRuntime().tvsStore, selector);
}

export function useSavedTvs(): Tv[] {
  return useTvsStore((state) => state.tvs);
}

export function useSavedTv(tvId: string | undefined): Tv | undefined {
  return useTvsStore((state) => findTv(state, tvId));
}

/** The TV that the active box is connected to. */
export function useLinkedTv(): Tv | undefined {
  const activeBoxId = useActiveBoxId();
  return useTvsStore((state) => findLinkedTv(state, activeBoxId));
}

/** The TV's client, connected while the calling screen is focused and the phone can connect. */
export function useTvClient(tvId: string | undefined): TvClient | undefined {
  const client = useTvsStore(({ tvClients }) => (tvId === undefined ? undefined : tvClients[tvId]));
  const retainClient = useTvsStore((state) => state.retainClient);
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();

  useEffect(() => {
    if (client && isFocused && canConnect) return retainClient(client);
  }, [canConnect, client, isFocused, retainClient]);

  return client;
}

/**
 * Selects from the live state of `client`, without connecting it. Without a client, the state is
 * `closed`.
 */
export function useTvState<T>(client: TvClient | undefined, selector: (state: TvState) => T): T {
  const { subscribe, getState } = client ?? NO_CLIENT_STORE;
  return useSyncExternalStore(subscribe, () => selector(getState()));
}

export function useTvErrorToast(kind: TvKind): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => {
    // Leaving the screen cancels a pending command, which needs no message.
    if (!hasTvErrorCode(error, 'cancelled')) showToast('error', describeTvError(error, kind));
  };
}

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
