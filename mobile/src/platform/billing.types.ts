export type PurchaseResult =
  | { outcome: 'unlocked'; purchaseToken: string }
  | { outcome: 'cancelled' | 'pending' | 'nothing-to-restore' | 'store-unavailable' };

/** The one-time unlock. A publisher implements this for an app store. */
export interface Billing {
  /** `source` builds are always unlocked and never mention a trial. */
  distribution: 'store' | 'source';
  /** The price as the store formats it, such as `4,99 €`. Rejects when the store is unreachable. */
  fetchUnlockPrice: () => Promise<string | null>;
  buyUnlock: () => Promise<PurchaseResult>;
  restorePurchase: () => Promise<PurchaseResult>;
  /** Resolves without a prompt. Rejects when the store cannot be reached. */
  isUnlocked: () => Promise<boolean>;
}
