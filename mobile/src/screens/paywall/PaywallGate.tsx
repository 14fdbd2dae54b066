import type { ReactNode } from 'react';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { PaywallScreen } from './PaywallScreen';

interface Props {
  children: ReactNode;
}

/** Replaces its screen when the trial ends. Unmounting the controller releases held input. */
export function PaywallGate({ children }: Props) {
  const hasTrialEnded = useEntitlementStore(
    (state) => !state.isUnlocked && state.remainingTrialDays === 0,
  );
  return hasTrialEnded ? <PaywallScreen /> : children;
}
