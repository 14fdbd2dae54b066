import type { Billing, PurchaseResult } from '@armrest/mobile/src/platform/billing.types';
import type { PhoneConditionsStore } from './phoneConditions';

/** An app store whose responses depend on `conditions`. A prior purchase counts once it is restored. */
export function createFakeBilling(conditions: PhoneConditionsStore): Billing {
  let hasReceipt = false;

  function completeRequest(outcome: PurchaseResult['outcome']): Promise<PurchaseResult> {
    if (conditions.getState().isStoreUnavailable)
      return Promise.resolve({ outcome: 'store-unavailable' });
    if (outcome !== 'unlocked') return Promise.resolve({ outcome });
    hasReceipt = true;
    conditions.setState({ hasPriorPurchase: true });
    return Promise.resolve({ outcome, purchaseToken: 'fake-purchase-token' });
  }

  function completeQuery<T>(result: T): Promise<T> {
    return conditions.getState().isStoreUnavailable
      ? Promise.reject(new Error('Store cannot be reached: isStoreUnavailable=true'))
      : Promise.resolve(result);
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
