import { createStore, type StoreApi } from 'zustand/vanilla';

/** Android's largest text size. */
export const LARGE_FONT_SCALE = 2;

/** What the control page and the tests can change about the simulated phone. */
export interface PhoneConditions {
  isOffline: boolean;
  isCameraDenied: boolean;
  isLocalNetworkDenied: boolean;
  /** As on an iPhone without the multicast entitlement. */
  isBroadcastRefused: boolean;
  isDatabaseFailing: boolean;
  isKeychainFailing: boolean;
  isDatabaseHung: boolean;
  isKeychainHung: boolean;
  /** Reading one of these items fails, as when Android's Keystore cannot decrypt it. */
  unreadableKeychainKeys: string[];
  clockOffsetMs: number;
  fontScale: number;
  /** The preview erases the data that it stored before this time. */
  installedAtMs: number;
  /** The scanner shows one button per code; a press scans it. */
  visibleQrCodes: { label: string; text: string }[];
  isStoreUnavailable: boolean;
  isStoreHung: boolean;
  hasPriorPurchase: boolean;
  nextPurchaseOutcome: 'unlocked' | 'cancelled' | 'pending';
}

export type PhoneConditionsStore = StoreApi<PhoneConditions>;

export function createPhoneConditions(): PhoneConditionsStore {
  return createStore<PhoneConditions>(() => ({
    isOffline: false,
    isCameraDenied: false,
    isLocalNetworkDenied: false,
    isBroadcastRefused: false,
    isDatabaseFailing: false,
    isKeychainFailing: false,
    isDatabaseHung: false,
    isKeychainHung: false,
    unreadableKeychainKeys: [],
    clockOffsetMs: 0,
    fontScale: 1,
    installedAtMs: 0,
    visibleQrCodes: [],
    isStoreUnavailable: false,
    isStoreHung: false,
    hasPriorPurchase: false,
    nextPurchaseOutcome: 'unlocked',
  }));
}

/** Runs `operation` at once, or as soon as `conditionName` is cleared. */
export async function runAfterHang<T>(
  conditions: PhoneConditionsStore,
  conditionName: 'isDatabaseHung' | 'isKeychainHung' | 'isStoreHung',
  operation: () => T,
): Promise<T> {
  if (!conditions.getState()[conditionName]) return operation();
  await new Promise<void>((resolve) => {
    const unsubscribe = conditions.subscribe((state) => {
      if (state[conditionName]) return;
      unsubscribe();
      resolve();
    });
  });
  return operation();
}
