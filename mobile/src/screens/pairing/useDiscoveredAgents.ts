import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import { useEffect, useState } from 'react';
import type { DiscoveredService } from '../../platform/network.types';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useCanConnect } from '../../hooks/usePhoneMonitor';

export function useDiscoveredAgents(): DiscoveredService[] {
  const { mdns } = usePlatform();
  const canConnect = useCanConnect();
  const [services, setServices] = useState<DiscoveredService[]>([]);

  useEffect(() => {
    if (canConnect) return mdns.browseServices(AGENT_SERVICE_TYPE, setServices);
  }, [canConnect, mdns]);

  return services;
}
