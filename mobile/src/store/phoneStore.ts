import { createStore, type StoreApi } from 'zustand';
import type { NetworkStatus } from '../platform/network.types';

/** `usePhoneMonitor` keeps this current. */
export interface PhoneState extends NetworkStatus {
  isInForeground: boolean;
}

export function createPhoneStore(): StoreApi<PhoneState> {
  return createStore<PhoneState>(() => ({
    isInForeground: true,
    isOnLocalNetwork: true,
    subnet: null,
  }));
}
