import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useBoxesStore, useTelemetryStore } from '../../hooks/useStores';
import type { DiscoveredService } from '../../platform/network.types';
import { stripLocalSuffix } from '../../services/boxes/createBox';

export interface DiscoveredAgent extends DiscoveredService {
  /** The name under which the box is saved, or else its hostname. */
  boxName: string;
  isPaired: boolean;
}

export function useDiscoveredAgents(): DiscoveredAgent[] {
  const { mdns } = usePlatform();
  const canConnect = useCanConnect();
  const [services, setServices] = useState<DiscoveredService[]>([]);
  const boxes = useBoxesStore((state) => state.boxes);
  const revokedBoxes = useTelemetryStore(
    useShallow(({ liveStates }) => boxes.filter(({ id }) => liveStates[id]?.status === 'revoked')),
  );

  useEffect(() => {
    if (canConnect) return mdns.browseServices(AGENT_SERVICE_TYPE, setServices);
  }, [canConnect, mdns]);

  return services.map((service) => {
    const box = boxes.find(({ certFingerprint }) => certFingerprint === service.txt.fp);
    return {
      ...service,
      boxName: box?.name ?? stripLocalSuffix(service.hostname),
      isPaired: box !== undefined && !revokedBoxes.includes(box),
    };
  });
}
