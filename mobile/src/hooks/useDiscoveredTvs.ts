import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { discoverTvs, type DiscoveredTv } from '../services/tv/discovery/tvDiscovery';
import { usePlatform } from './useAppRuntime';
import { useCanConnect } from './usePhoneMonitor';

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
