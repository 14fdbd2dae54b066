import { createStore, type StoreApi } from 'zustand';
import type { NetworkStatus } from '../platform/network.types';

/** `usePhoneMonitor` keeps this current. */
export interface PhoneState extends NetworkStatus {
  isInForeground: boolean;
}

/** True while the app is in the foreground on a local network. Sockets are open only then. */
export function canPhoneConnect({ isInForeground, isOnLocalNetwork }: PhoneState): boolean {
  return isInForeground && isOnLocalNetwork;
}

export function createPhoneStore(): StoreApi<PhoneState> {
  return createStore<PhoneState>(() => ({
    isInForeground: true,
    isOnLocalNetwork: true,
    subnet: null,
  }));
}
