import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { EntitlementState, PurchaseRequest } from '../store/entitlementStore';
import { runBestEffort } from '../utils/runBestEffort';
import { useAppRuntime } from './useAppRuntime';
import { usePhoneStore } from './useStores';
import { useToast } from './useToast';

// A timer set for the end of the trial would miss a change of the phone's clock.
const TRIAL_CHECK_INTERVAL_MS = 1000;

export function useEntitlementStore<T>(selector: (state: EntitlementState) => T): T {
  return useStore(useAppRuntime().entitlementStore, selector);
}

/** Detects the end of the trial, and a purchase that was completed outside the app. */
export function useEntitlementMonitor(): void {
  const { entitlementStore } = useAppRuntime();
  const isUnlocked = useEntitlementStore((state) => state.isUnlocked);
  const isInForeground = usePhoneStore((state) => state.isInForeground);

  useEffect(() => {
    if (isUnlocked || !isInForeground) return;
    const { refreshTrial, syncWithStore } = entitlementStore.getState();
    runBestEffort(syncWithStore());
    refreshTrial();
    const timer = setInterval(refreshTrial, TRIAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [entitlementStore, isInForeground, isUnlocked]);
}

/** The terms of the unlock. They include the price once the store has reported it. */
export function usePurchaseTerms(): string {
  const { t } = useTranslation();
  const { billing } = useAppRuntime().platform;
  const { data: price } = useQuery({
    queryKey: ['unlockPrice'],
    queryFn: () => billing.fetchUnlockPrice(),
    enabled: useEntitlementStore((state) => !state.isUnlocked),
  });
  return price ? t('purchase.termsWithPrice', { price }) : t('purchase.terms');
}

export function usePurchase() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const requestPurchase = useEntitlementStore((state) => state.requestPurchase);
  const { mutate, isPending, variables, data } = useMutation({
    async mutationFn(request: PurchaseRequest) {
      const outcome = await requestPurchase(request);
      if (outcome !== 'unlocked') return t(`purchase.outcome.${outcome}`);
      showToast('success', t('purchase.outcome.unlocked'));
      return null;
    },
    onError: () => showToast('error', t('purchase.unlockNotSaved')),
  });
  return {
    requestPurchase: mutate,
    pendingRequest: isPending ? variables : null,
    /** Why the app is still locked. */
    outcomeMessage: data ?? null,
  };
}
