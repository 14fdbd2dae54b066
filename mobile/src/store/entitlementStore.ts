import { raceWithTimeout, TimeoutError } from '@armrest/shared';
import { createStore, type StoreApi } from 'zustand';
import type { PurchaseResult } from '../platform/billing.types';
import type { PlatformServices } from '../platform/platform.types';
import {
  countRemainingTrialDays,
  loadEntitlement,
  saveEntitlement,
  type Entitlement,
} from '../services/entitlement/entitlement.service';
import { runBestEffort } from '../utils/runBestEffort';

export type PurchaseRequest = 'buyUnlock' | 'restorePurchase';

/** `unconfirmed`: the store did not respond within `STORE_TIMEOUT_MS`. */
type PurchaseOutcome = PurchaseResult['outcome'] | 'unconfirmed';

export interface EntitlementState {
  isUnlocked: boolean;
  /** Never increases, even when the clock is set back. */
  remainingTrialDays: number;
  refreshTrial: () => void;
  /**
   * Unlocks when the app store reports a purchase, such as one that was pending. It never locks.
   */
  syncWithStore: () => Promise<void>;
  /** Rejects when an unlock, which then holds until the app closes, could not be saved. */
  requestPurchase: (request: PurchaseRequest) => Promise<PurchaseOutcome>;
}

// This only enables Buy and Restore again. A purchase that completes later still unlocks.
const STORE_TIMEOUT_MS = 30_000;
const STORE_UNAVAILABLE: PurchaseResult = { outcome: 'store-unavailable' };

/**
 * The trial counts from `firstPairedAt` when the keychain has lost the time of the first launch.
 */
export async function createEntitlementStore(
  { billing, keychain, getTimeMs }: PlatformServices,
  firstPairedAt?: string,
): Promise<StoreApi<EntitlementState>> {
  let entitlement = await loadEntitlement(
    keychain,
    firstPairedAt ?? new Date(getTimeMs()).toISOString(),
  );

  function updateEntitlement(changes: Partial<Entitlement>): Promise<void> {
    entitlement = { ...entitlement, ...changes };
    return saveEntitlement(keychain, entitlement);
  }

  function countRemainingDays(): number {
    const { firstLaunchAt, remainingTrialDays } = entitlement;
    return Math.min(remainingTrialDays, countRemainingTrialDays(firstLaunchAt, getTimeMs()));
  }

  runBestEffort(updateEntitlement({ remainingTrialDays: countRemainingDays() }));

  return createStore<EntitlementState>((set, get) => {
    function recordUnlock(purchaseToken: string | null): Promise<void> {
      set({ isUnlocked: true });
      return updateEntitlement({ unlocked: true, purchaseToken });
    }

    async function completePurchase(request: PurchaseRequest): Promise<PurchaseOutcome> {
      const result = await billing[request]().catch(() => STORE_UNAVAILABLE);
      // The token is the proof, because `billing.isUnlocked` can be stale just after a payment.
      if (result.outcome === 'unlocked') await recordUnlock(result.purchaseToken);
      return result.outcome;
    }

    return {
      isUnlocked: entitlement.unlocked || billing.distribution === 'source',
      remainingTrialDays: entitlement.remainingTrialDays,

      refreshTrial() {
        const remainingTrialDays = countRemainingDays();
        if (remainingTrialDays === get().remainingTrialDays) return;
        set({ remainingTrialDays });
        runBestEffort(updateEntitlement({ remainingTrialDays }));
      },

      async syncWithStore() {
        if ((await billing.isUnlocked()) && !get().isUnlocked) await recordUnlock(null);
      },

      async requestPurchase(request) {
        try {
          return await raceWithTimeout(completePurchase(request), STORE_TIMEOUT_MS, request);
        } catch (error) {
          if (error instanceof TimeoutError) return 'unconfirmed';
          throw error;
        }
      },
    };
  });
}

export function hasTrialEnded({ isUnlocked, remainingTrialDays }: EntitlementState): boolean {
  return !isUnlocked && remainingTrialDays === 0;
}
