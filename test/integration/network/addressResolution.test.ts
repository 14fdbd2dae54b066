import { DOCKED_HANDHELD } from '@armrest/dev/simulatedBox/boxProfiles';
import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { startPairedClient, startSimulatedBox } from '../../support/agent/startPairedClient';
import { registerCleanup } from '../../support/cleanup';

const NEW_IP = '127.0.1.60';

async function startObservedClient() {
  const { network, simulatedBox, platform, pairedAgent } = await startPairedClient();
  const connectedAddresses: string[] = [];
  const client = createAgentClient({
    platform,
    token: pairedAgent.token,
    getEndpoint: () => pairedAgent,
    onConnected: ({ source, ip }) => connectedAddresses.push(`${source} ${ip}`),
  });
  registerCleanup(() => client.closeConnections());
  const fetchHostname = async () => (await fetchAgentInfo(client)).hostname;
  return { network, simulatedBox, platform, connectedAddresses, fetchHostname };
}

async function changeIp(simulatedBox: SimulatedBox, ip: string): Promise<void> {
  await simulatedBox.stopAgent();
  simulatedBox.ip = ip;
  await simulatedBox.startAgent();
}

test('connects to lastIp when mDNS is blocked', async () => {
  const { network, simulatedBox, connectedAddresses, fetchHostname } = await startObservedClient();

  network.setMdnsBlocked(true);

  expect(await fetchHostname()).toBe('bazzite');
  expect(connectedAddresses).toEqual([`fallback ${simulatedBox.ip}`]);
});

test('follows a box that changes its IP', async () => {
  const { simulatedBox, connectedAddresses, fetchHostname } = await startObservedClient();
  await fetchHostname();

  await changeIp(simulatedBox, NEW_IP);

  expect(await fetchHostname()).toBe('bazzite');
  expect(connectedAddresses.at(-1)).toBe(`mdns ${NEW_IP}`);
});

test('refuses another box at lastIp, then finds its own when mDNS returns', async () => {
  const { network, simulatedBox, connectedAddresses, fetchHostname } = await startObservedClient();
  await changeIp(simulatedBox, NEW_IP);
  await startSimulatedBox(network, { ...DOCKED_HANDHELD, ip: simulatedBox.profile.ip });
  network.setMdnsBlocked(true);
  await expect(fetchHostname()).rejects.toMatchObject({ errorCode: 'fingerprint_mismatch' });

  network.setMdnsBlocked(false);

  expect(await fetchHostname()).toBe('bazzite');
  expect(connectedAddresses).toEqual([`mdns ${NEW_IP}`]);
});

test.each([
  ['another box', DOCKED_HANDHELD.ip],
  ['an unused address', NEW_IP],
])('falls back to lastIp when its name resolves to %s', async (_title, ip) => {
  const { network, simulatedBox, platform, connectedAddresses, fetchHostname } =
    await startObservedClient();
  await startSimulatedBox(network, DOCKED_HANDHELD);

  platform.mdns.resolveService = (_serviceType, name) =>
    Promise.resolve({ name, hostname: 'bazzite.local', ip, port: DEFAULT_AGENT_PORT, txt: {} });

  expect(await fetchHostname()).toBe('bazzite');
  expect(connectedAddresses).toEqual([`fallback ${simulatedBox.ip}`]);
});
