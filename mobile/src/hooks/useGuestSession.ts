import { useStore } from 'zustand';
import type { GuestSession, GuestState } from '../store/guestStore';
import { useAppRuntime } from './useAppRuntime';

export function useGuestStore<T>(selector: (state: GuestState) => T): T {
  return useStore(useAppRuntime().guestStore, selector);
}

/** For the screens of `GuestNavigator`. */
export function useGuestSession(): GuestSession {
  const session = useGuestStore((state) => state.session);
  if (!session) throw new Error('useGuestSession was called without a guest pass: session=null');
  return session;
}
