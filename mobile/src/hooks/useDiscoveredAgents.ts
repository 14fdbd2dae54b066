import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from './useAppRuntime';
import { useCanConnect } from './usePhoneMonitor';
import { useBoxesStore, usePhoneStore, useTelemetryStore } from './useStores';
import type { DiscoveredService } from '../platform/network.types';
import { stripLocalSuffix } from '../services/boxes/createBox';

export interface DiscoveredAgent extends DiscoveredService {
  /** The name under which the box is saved, or else its hostname. */
  boxName: string;
  /** True when a saved box has this agent's key, also after its token was revoked. */
  isSaved: boolean;
  isPaired: boolean;
}

/** Browses while the screen is focused. */
export function useDiscoveredAgents(): DiscoveredAgent[] {
  const { mdns } = usePlatform();
  const canConnect = useCanConnect();
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isFocused = useIsFocused();
  const [services, setServices] = useState<DiscoveredService[]>([]);
  const boxes = useBoxesStore((state) => state.boxes);
  const revokedBoxes = useTelemetryStore(
    useShallow(({ liveStates }) => boxes.filter(({ id }) => liveStates[id]?.status === 'revoked')),
  );

  useEffect(() => {
    if (canConnect && isFocused) return mdns.browseServices(AGENT_SERVICE_TYPE, setServices);
  }, [canConnect, isFocused, mdns]);

  if (!isOnLocalNetwork) return [];
  return services.map((service) => {
    const box = boxes.find(({ certFingerprint }) => certFingerprint === service.txt.fp);
    return {
      ...service,
      boxName: box?.name ?? stripLocalSuffix(service.hostname),
      isSaved: box !== undefined,
      isPaired: box !== undefined && !revokedBoxes.includes(box),
    };
  });
}
