import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { NetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { decode, type Answer } from 'dns-packet';
import { startCompiledAgent, type CompiledAgent } from '../../support/agent/compiledAgent';
import { pairThroughServices } from '../../support/agent/pairClient';
import { registerCleanup } from '../../support/cleanup';
import { HomeNetwork, PHONE_IP } from './homeNetwork';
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

/** Resolves to a growing list of the address records that reach the phone. Sends no query. */
export async function captureAddressRecords(): Promise<Answer[]> {
  const addressRecords: Answer[] = [];
  const socket = createSocket({ type: 'udp4', reuseAddr: true }, (packet) => {
    const { type, answers = [], additionals = [] } = decode(packet);
    if (type !== 'response') return;
    addressRecords.push(...[...answers, ...additionals].filter((record) => record.type === 'A'));
  });
  registerCleanup(() => socket.close());
  await once(socket.bind(5353), 'listening');
  socket.addMembership('224.0.0.251', PHONE_IP);
  return addressRecords;
}
