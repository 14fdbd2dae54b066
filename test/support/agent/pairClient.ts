import {
  createNodeNetworkServices,
  type NetworkServices,
} from '@armrest/dev/network/nodeNetworkServices';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import type { PairedAgent } from '@armrest/mobile/src/types/box.types';
import type { QrPayload } from '@armrest/shared';

/** A network on which each of `ports` leads to the same port of the real 127.0.0.1. */
export function createLoopbackNetwork(...ports: number[]): SimulatedNetwork {
  const network = new SimulatedNetwork();
  for (const port of ports) network.registerTcpPort('127.0.0.1', port, port);
  return network;
}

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
