import { useQuery } from '@tanstack/react-query';
import { usePlatform } from './useAppRuntime';

/** Checks again each time the app regains focus: an unanswered iOS prompt reads as denied. */
export function useIsLocalNetworkDenied({ isEnabled = true } = {}): boolean {
  const { mdns } = usePlatform();
  const { data: access } = useQuery({
    queryKey: ['localNetworkAccess'],
    queryFn: () => mdns.checkLocalNetworkAccess(),
    enabled: isEnabled,
  });
  return access === 'denied';
}
