import { createStore, type StoreApi } from 'zustand';
import type { PurchaseResult } from '../platform/billing.types';
import type { PlatformServices } from '../platform/platform.types';
import { loadEntitlement, saveEntitlement } from '../services/entitlement/entitlement.service';
import { countRemainingTrialDays } from '../services/entitlement/trial';

export type PurchaseRequest = 'buyUnlock' | 'restorePurchase';

export interface EntitlementState {
  isUnlocked: boolean;
  remainingTrialDays: number;
  refreshTrial: () => void;
  /** Unlocks when the store knows of a purchase, such as one that was pending. It never locks. */
  syncWithStore: () => Promise<void>;
  /** Rejects when an unlock, which then holds until the app closes, could not be saved. */
  requestPurchase: (request: PurchaseRequest) => Promise<PurchaseResult['outcome']>;
}

const STORE_UNAVAILABLE: PurchaseResult = { outcome: 'store-unavailable' };

export async function createEntitlementStore(
  platform: PlatformServices,
): Promise<StoreApi<EntitlementState>> {
  const { billing, keychain, getTimeMs } = platform;
  const entitlement = await loadEntitlement(keychain, getTimeMs());
  const countRemainingDays = () => countRemainingTrialDays(entitlement.firstLaunchAt, getTimeMs());

  return createStore<EntitlementState>((set, get) => {
    function recordUnlock(purchaseToken: string | null): Promise<void> {
      set({ isUnlocked: true });
      return saveEntitlement(keychain, { ...entitlement, unlocked: true, purchaseToken });
    }

    return {
      isUnlocked: entitlement.unlocked || billing.distribution === 'source',
      remainingTrialDays: countRemainingDays(),

      refreshTrial: () => set({ remainingTrialDays: countRemainingDays() }),

      async syncWithStore() {
        if ((await billing.isUnlocked()) && !get().isUnlocked) await recordUnlock(null);
      },

      async requestPurchase(request) {
        const result = await billing[request]().catch(() => STORE_UNAVAILABLE);
        if (result.outcome === 'unlocked') await recordUnlock(result.purchaseToken);
        return result.outcome;
      },
    };
  });
}
