import type { usePurchase } from '../hooks/useEntitlement';
import type { PurchaseRequest } from '../store/entitlementStore';
import { Button } from './Button';

interface Props {
  label: string;
  request: PurchaseRequest;
  /** Shared by Buy and Restore, so one is disabled while the other runs. */
  purchase: ReturnType<typeof usePurchase>;
  isCompact?: boolean;
}

export function PurchaseButton({ label, request, purchase, isCompact }: Props) {
  const { pendingRequest, requestPurchase } = purchase;
  return (
    <Button
      label={label}
      variant={request === 'buyUnlock' ? 'primary' : 'secondary'}
      isCompact={isCompact}
      isLoading={pendingRequest === request}
      isDisabled={pendingRequest !== null && pendingRequest !== request}
      onPress={() => requestPurchase(request)}
    />
  );
}
