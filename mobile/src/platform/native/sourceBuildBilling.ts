import type { Billing } from '../billing.types';

/** A build from source has no store to buy from, so it is unlocked. */
export const sourceBuildBilling: Billing = {
  distribution: 'source',
  fetchUnlockPrice: () => Promise.resolve(null),
  buyUnlock: () => Promise.resolve({ outcome: 'store-unavailable' }),
  restorePurchase: () => Promise.resolve({ outcome: 'store-unavailable' }),
  isUnlocked: () => Promise.resolve(true),
};
