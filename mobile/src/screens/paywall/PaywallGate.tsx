import type { ReactNode } from 'react';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { hasTrialEnded } from '../../store/entitlementStore';
import { PaywallScreen } from './PaywallScreen';

interface Props {
  children: ReactNode;
}

/** Replaces its screen when the trial ends. Unmounting the controller releases held input. */
export function PaywallGate({ children }: Props) {
  return useEntitlementStore(hasTrialEnded) ? <PaywallScreen /> : children;
}
