import { useIsLocalNetworkDenied } from './useIsLocalNetworkDenied';
import { usePhoneStore } from './useStores';

/**
 * Why this phone can reach no device at all, or null. The permission check sends packets, so pass
 * `isEnabled: false` while a device responds.
 */
export function usePhoneNetworkFault({ isEnabled = true } = {}): 'offline' | 'accessDenied' | null {
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isAccessDenied = useIsLocalNetworkDenied({ isEnabled });
  if (!isOnLocalNetwork) return 'offline';
  return isEnabled && isAccessDenied ? 'accessDenied' : null;
}
