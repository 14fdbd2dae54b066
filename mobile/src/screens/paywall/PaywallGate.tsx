import type { ReactNode } from 'react';
import { useHasTrialEnded } from '../../hooks/useEntitlement';
import { PaywallScreen } from './PaywallScreen';

interface Props {
  children: ReactNode;
}

/** Replaces its screen when the trial ends. Unmounting the controller releases held input. */
export function PaywallGate({ children }: Props) {
  return useHasTrialEnded() ? <PaywallScreen /> : children;
}
