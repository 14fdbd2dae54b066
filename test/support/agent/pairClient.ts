import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import type { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import type { QrPayload } from '@armrest/shared';

/** Pairs through the app's own code with an agent that is registered on `network`. */
export async function pairClient(network: SimulatedNetwork, { ip, port, fp, code }: QrPayload) {
  const platform = { ...createNodeNetworkServices(network), deviceName: 'Test phone' };
  const pairedAgent = await pairWithAgent(platform, { ip, port, expectedFingerprint: fp }, code);
  const client = createAgentClient({
    platform,
    token: pairedAgent.token,
    getEndpoint: () => pairedAgent,
  });
  return { platform, pairedAgent, client };
}
