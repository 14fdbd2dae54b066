import {
  createNodeNetworkServices,
  type NetworkServices,
} from '@armrest/dev/network/nodeNetworkServices';
import type { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import type { PairedAgent } from '@armrest/mobile/src/types/box.types';
import type { QrPayload } from '@armrest/shared';

/** Pairs through the app's own code with an agent that is registered on `network`. */
export function pairClient(network: SimulatedNetwork, qrPayload: QrPayload) {
  return pairThroughServices(createNodeNetworkServices(network), qrPayload);
}

export async function pairThroughServices(
  services: NetworkServices,
  { ip, port, fp, code }: QrPayload,
) {
  const platform = { ...services, deviceName: 'Test phone' };
  const pairedAgent = await pairWithAgent(platform, { ip, port, expectedFingerprint: fp }, code);
  return createPairedPhone(platform, pairedAgent);
}

export function createPairedPhone(
  platform: NetworkServices & { deviceName: string },
  pairedAgent: PairedAgent,
) {
  const client = createAgentClient({
    platform,
    token: pairedAgent.token,
    getEndpoint: () => pairedAgent,
  });
  return { platform, pairedAgent, client };
}
