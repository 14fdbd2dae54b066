import { useQuery } from '@tanstack/react-query';
import { usePlatform } from './useAppRuntime';
import { usePhoneStore } from './useStores';

/**
 * Why this phone can reach no device at all, or null. The permission check sends packets, so pass
 * `isEnabled: false` while a device responds.
 */
export function usePhoneNetworkFault({ isEnabled = true } = {}): 'offline' | 'accessDenied' | null {
  const { mdns } = usePlatform();
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  // The query repeats when the app regains focus, because iOS reports `denied` during its prompt.
  const { data: access } = useQuery({
    queryKey: ['localNetworkAccess'],
    queryFn: () => mdns.checkLocalNetworkAccess(),
    enabled: isEnabled,
  });

  if (!isOnLocalNetwork) return 'offline';
  return isEnabled && access === 'denied' ? 'accessDenied' : null;
}
