import { useQuery } from '@tanstack/react-query';
import { usePlatform } from './useAppRuntime';

/** Checks again each time the app regains focus: iOS reports `denied` while its prompt is open. */
export function useIsLocalNetworkDenied({ isEnabled = true } = {}): boolean {
  const { mdns } = usePlatform();
  const { data: access } = useQuery({
    queryKey: ['localNetworkAccess'],
    queryFn: () => mdns.checkLocalNetworkAccess(),
    enabled: isEnabled,
  });
  return access === 'denied';
}
