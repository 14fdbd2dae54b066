import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgentTarget } from '../../services/agent/agentSocket';
import { buildPairingTarget, resolvePairingTarget } from '../../services/pairing/pairingTarget';
import { findBox } from '../../store/boxesStore';
import type { Box } from '../../types/box.types';
import { useDiscoveredAgents } from './useDiscoveredAgents';
import { useBoxesStore } from '../../hooks/useStores';

export type PairingTargetState = ReturnType<typeof usePairingTarget>;

function formatLastAddress({ lastIp, port }: Box): string {
  return port === DEFAULT_AGENT_PORT ? lastIp : `${lastIp}:${port}`;
}

/**
 * The box to pair with: an entry of the discovery list or a typed address. Until the user chooses,
 * it is the saved box `boxId`, or else the first discovered one, preferring a box not yet paired.
 */
export function usePairingTarget(boxId: string | undefined) {
  const { t } = useTranslation();
  const services = useDiscoveredAgents();
  const boxes = useBoxesStore((state) => state.boxes);
  const savedBox = useBoxesStore((state) => findBox(state, boxId));
  const [chosenServiceName, setChosenServiceName] = useState(savedBox?.serviceName);
  const [typedAddress, setTypedAddress] = useState<string | null>(null);
  const [addressError, setAddressError] = useState<string>();

  const unpairedService = services.find(({ name }) =>
    boxes.every((box) => box.serviceName !== name),
  );
  const serviceName = chosenServiceName ?? (unpairedService ?? services[0])?.name;
  const selectedService =
    typedAddress === null ? services.find(({ name }) => name === serviceName) : undefined;
  const address = typedAddress ?? (savedBox ? formatLastAddress(savedBox) : '');

  function selectService(name: string | undefined) {
    setChosenServiceName(name);
    setTypedAddress(null);
  }

  function changeAddress(text: string) {
    setTypedAddress(text);
    setAddressError(undefined);
  }

  /** Returns null, and sets `addressError`, when the typed address is invalid. */
  function resolveTarget(): AgentTarget | null {
    if (selectedService) return buildPairingTarget(selectedService);
    const result = resolvePairingTarget(address, services);
    setAddressError(result.isValid ? undefined : t(`pairing.address.${result.reason}`));
    return result.isValid ? result.target : null;
  }

  return {
    services,
    selectedService,
    address,
    addressError,
    selectService,
    changeAddress,
    resolveTarget,
  };
}
