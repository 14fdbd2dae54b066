import type { Billing, PurchaseResult } from '@armrest/mobile/src/platform/billing.types';
import { runAfterHang, type PhoneConditionsStore } from './phoneConditions';

/** An app store whose responses depend on `conditions`. A prior purchase counts once it is restored. */
export function createFakeBilling(conditions: PhoneConditionsStore): Billing {
  let hasReceipt = false;

  function completeRequest(outcome: PurchaseResult['outcome']): Promise<PurchaseResult> {
    return runAfterHang(conditions, 'isStoreHung', (): PurchaseResult => {
      if (conditions.getState().isStoreUnavailable) return { outcome: 'store-unavailable' };
      if (outcome !== 'unlocked') return { outcome };
      hasReceipt = true;
      conditions.setState({ hasPriorPurchase: true });
      return { outcome, purchaseToken: 'fake-purchase-token' };
    });
  }

  function completeQuery<T>(result: T): Promise<T> {
    return runAfterHang(conditions, 'isStoreHung', () => {
      if (!conditions.getState().isStoreUnavailable) return result;
      throw new Error('Store cannot be reached: isStoreUnavailable=true');
    });
  }

  return {
    distribution: 'store',
    fetchUnlockPrice: () => completeQuery('$4.99'),
    buyUnlock: () => completeRequest(conditions.getState().nextPurchaseOutcome),
    restorePurchase: () =>
      completeRequest(conditions.getState().hasPriorPurchase ? 'unlocked' : 'nothing-to-restore'),
    isUnlocked: () => completeQuery(hasReceipt),
  };
}
