import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoxesStore } from '../../hooks/useStores';
import type { AgentTarget } from '../../services/agent/agentSocket';
import { isSimilarService } from '../../services/boxes/similarBoxes';
import { buildPairingTarget, resolvePairingTarget } from '../../services/pairing/pairingTarget';
import { findBox } from '../../store/boxesStore';
import type { Box } from '../../types/box.types';
import { useDiscoveredAgents, type DiscoveredAgent } from '../../hooks/useDiscoveredAgents';

export type PairingTargetState = ReturnType<typeof usePairingTarget>;

type Selection = { kind: 'list'; service?: DiscoveredAgent } | { kind: 'address'; text: string };

function formatLastAddress({ lastIp, port }: Box): string {
  return port === DEFAULT_AGENT_PORT ? lastIp : `${lastIp}:${port}`;
}

/** Among several boxes, none is selected. */
function selectOnlyService(services: DiscoveredAgent[]): Selection {
  return { kind: 'list', service: services.length === 1 ? services[0] : undefined };
}

function getDefaultSelection(services: DiscoveredAgent[], savedBox: Box | undefined): Selection {
  if (savedBox) {
    // A reinstalled agent has a new key, and with it a new service name.
    const unknownServices = services.filter(({ isSaved }) => !isSaved);
    const service =
      services.find(({ name }) => name === savedBox.serviceName) ??
      unknownServices.find(({ ip }) => ip === savedBox.lastIp) ??
      unknownServices.find((candidate) => isSimilarService(savedBox, candidate));
    return service
      ? { kind: 'list', service }
      : { kind: 'address', text: formatLastAddress(savedBox) };
  }
  return services.length > 0 ? selectOnlyService(services) : { kind: 'address', text: '' };
}

/**
 * The box to pair with: an entry of the discovery list or a typed address. Until the user chooses
 * or `confirmSelection` runs, it is the saved box `boxId`, or else the only discovered one.
 */
export function usePairingTarget(boxId: string | undefined) {
  const { t } = useTranslation();
  const discoveredServices = useDiscoveredAgents();
  const savedBox = useBoxesStore((state) => findBox(state, boxId));
  const [confirmedSelection, setSelection] = useState<Selection>();
  const [addressError, setAddressError] = useState<string>();
  const selection = confirmedSelection ?? getDefaultSelection(discoveredServices, savedBox);

  const chosenService = selection.kind === 'list' ? selection.service : undefined;
  const currentService = discoveredServices.find(({ name }) => name === chosenService?.name);
  const selectedService = currentService ?? chosenService;
  // The chosen box stays in the list when its mDNS record expires.
  const services =
    chosenService && !currentService ? [...discoveredServices, chosenService] : discoveredServices;

  const address = selection.kind === 'address' ? selection.text : null;
  const addressResult = resolvePairingTarget(address ?? '', services);
  const addressTarget = addressResult.isValid ? addressResult.target : undefined;
  const target = selectedService ? buildPairingTarget(selectedService) : addressTarget;

  function changeAddress(text: string) {
    setSelection({ kind: 'address', text });
    setAddressError(undefined);
  }

  /** Keeps the current target, whichever boxes appear or disappear afterwards. */
  function confirmSelection() {
    if (target) setSelection(selection);
  }

  /** Returns undefined, and sets `addressError`, when the typed address is invalid. */
  function validateTarget(): AgentTarget | undefined {
    const hasError = address !== null && !addressResult.isValid;
    setAddressError(hasError ? t(`pairing.address.${addressResult.reason}`) : undefined);
    return target;
  }

  return {
    services,
    selectedService,
    /** Null while the list is shown. */
    address,
    addressError,
    target,
    boxName: target && (services.find(({ ip }) => ip === target.ip)?.boxName ?? target.ip),
    selectService: (service: DiscoveredAgent) => setSelection({ kind: 'list', service }),
    showList: () => setSelection(selectOnlyService(services)),
    changeAddress,
    confirmSelection,
    validateTarget,
  };
}
