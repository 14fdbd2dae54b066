import type { NetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { startCompiledAgent, type CompiledAgent } from '../../support/agent/compiledAgent';
import { pairThroughServices } from '../../support/agent/pairClient';
import { registerCleanup } from '../../support/cleanup';
import { HomeNetwork } from './homeNetwork';
import type { NetworkHost } from './networkHost';

/** A network that is destroyed after the current test. */
export function createTestNetwork(): HomeNetwork {
  const network = new HomeNetwork();
  registerCleanup(() => network.destroyNetwork());
  return network;
}

/** Runs the compiled agent on `host` as its service does: on every address, with mDNS. */
export async function startAgentOnHost({ commandPrefix }: NetworkHost): Promise<CompiledAgent> {
  const agent = await startCompiledAgent({ commandPrefix, listenArguments: [] });
  registerCleanup(() => agent.stopAgent());
  return agent;
}

export async function pairPhone(services: NetworkServices, agent: CompiledAgent) {
  const phone = await pairThroughServices(services, await agent.openPairing());
  registerCleanup(() => phone.client.closeConnections());
  return phone;
}
