import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { discoverTvs, type DiscoveredTv } from '../../services/tv/discovery/tvDiscovery';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useCanConnect } from '../../hooks/usePhoneMonitor';

export function useDiscoveredTvs(): DiscoveredTv[] {
  const platform = usePlatform();
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();
  const [tvs, setTvs] = useState<DiscoveredTv[]>([]);

  useEffect(() => {
    if (isFocused && canConnect) return discoverTvs(platform, setTvs);
  }, [canConnect, isFocused, platform]);

  return tvs;
}
