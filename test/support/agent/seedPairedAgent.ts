import { seedDevice } from '@armrest/agent/src/testing/seedDevice';
import type { NetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { createSimulatedHost } from '@armrest/dev/simulatedBox/simulatedHost';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { formatMdnsHostname } from '@armrest/mobile/src/services/network/hostAddress';
import type { PairedAgent } from '@armrest/mobile/src/types/box.types';
import { DEFAULT_AGENT_PORT, type PhoneAccess } from '@armrest/shared';

/** The agent reads its state file only at startup, so this restarts it. Resolves to the token. */
export async function addDeviceToState(
  simulatedBox: SimulatedBox,
  deviceName: string,
  access: PhoneAccess,
): Promise<string> {
  await simulatedBox.stopAgent();
  const host = createSimulatedHost(simulatedBox, new SimulatedNetwork());
  const token = await seedDevice(host, deviceName, access);
  await simulatedBox.startAgent();
  return token;
}

/** Resolves to the result of a pairing without running SPAKE2, which is slow in Jest's sandbox. */
export async function seedPairedAgent(
  platform: NetworkServices & { deviceName: string },
  simulatedBox: SimulatedBox,
): Promise<PairedAgent> {
  const token = await addDeviceToState(simulatedBox, platform.deviceName, 'full');
  const endpoint = {
    hostname: formatMdnsHostname(simulatedBox.profile.hostname),
    serviceName: simulatedBox.agent.advertisement.name,
    lastIp: simulatedBox.ip,
    port: DEFAULT_AGENT_PORT,
    certFingerprint: simulatedBox.agent.fingerprint,
  };
  const client = createAgentClient({ platform, token, getEndpoint: () => endpoint });
  const info = await fetchAgentInfo(client).finally(() => client.closeConnections());
  return { ...info, ...endpoint, token };
}
