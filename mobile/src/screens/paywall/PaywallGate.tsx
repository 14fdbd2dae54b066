import type { ReactNode } from 'react';

export function PaywallGate({ children }: { children: ReactNode }) {
  return children;
}
