import { hostname } from 'node:os';
import type { DiscoveredService } from '@armrest/mobile/src/platform/network.types';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { AGENT_SERVICE_TYPE, pollUntil } from '@armrest/shared';
import { waitUntil } from '../support/waitUntil';
import { startAvahi } from './harness/avahi';
import {
  BOX_IP,
  listInterfaceCommands,
  VPN_COMMANDS,
  type HomeNetwork,
} from './harness/homeNetwork';
import { startPhoneServices } from './harness/phoneServices';
import {
  captureAddressRecords,
  createTestNetwork,
  pairPhone,
  startAgentOnHost,
} from './harness/testNetwork';

const OTHER_IP = '192.168.77.21';
const ANNOUNCEMENT_COUNT = 2;

let network: HomeNetwork;

beforeEach(() => {
  network = createTestNetwork();
});

/** Resolves to the unsolicited address records that the agent sends after `changeBox`. */
async function recordAnnouncements(changeBox: () => unknown) {
  const addressRecords = await captureAddressRecords();
  await changeBox();
  await waitUntil(() => addressRecords.length >= ANNOUNCEMENT_COUNT);
  return addressRecords;
}

/** Starts Avahi with an empty cache, so only an answer to its query can fill the list. */
async function discoverAgents(expectedCount = 1) {
  const { mdns } = await startPhoneServices(network);
  const browser = { services: [] as DiscoveredService[] };
  mdns.browseServices(AGENT_SERVICE_TYPE, (services) => (browser.services = services));
  await waitUntil(() => browser.services.length >= expectedCount);
  return browser;
}

describe('Avahi on the phone', () => {
  test("resolves an agent that shares the mDNS port with the box's Avahi", async () => {
    const box = network.addHost(BOX_IP);
    await startAvahi(box);
    const { fp, host } = await (await startAgentOnHost(box)).openPairing();

    const { services } = await discoverAgents();

    const name = `${hostname().split('.')[0]}-${fp.slice(0, 6)}`;
    expect(services).toEqual([
      { name, hostname: `${name}.local`, ip: BOX_IP, port: 8747, txt: { v: '1', fp, host } },
    ]);
  });

  test.each([
    ['VPN routes', VPN_COMMANDS],
    [
      'a default route on another interface',
      [...listInterfaceCommands('usb0', '192.168.42.2/24'), 'route add default dev usb0'],
    ],
    ['no default route', ['route delete default']],
  ])('gets an answer from a box with %s', async (_routes, ipCommands) => {
    const box = network.addHost(BOX_IP);
    box.runIpCommands(...ipCommands);
    await recordAnnouncements(() => startAgentOnHost(box));

    expect((await discoverAgents()).services).toMatchObject([{ ip: BOX_IP }]);
  });

  test.each([
    ['Ethernet replaces Wi-Fi', 'wlan0', OTHER_IP],
    ['a dock is reconnected and gets the same address', 'eth0', BOX_IP],
  ])('gets an answer after %s', async (_change, oldInterfaceName, newIp) => {
    const box = network.addOfflineHost();
    network.connectHost(box, oldInterfaceName, BOX_IP);
    await recordAnnouncements(() => startAgentOnHost(box));

    await recordAnnouncements(() => {
      box.runIpCommands(`link delete ${oldInterfaceName}`);
      network.connectHost(box, 'eth0', newIp);
    });

    expect((await discoverAgents()).services).toMatchObject([{ ip: newIp }]);
  });

  test('lists two boxes that have one hostname', async () => {
    await Promise.all([BOX_IP, OTHER_IP].map((ip) => startAgentOnHost(network.addHost(ip))));

    const { services } = await discoverAgents(2);

    expect(services.map(({ ip }) => ip).sort()).toEqual([BOX_IP, OTHER_IP]);
  });

  test('removes an agent that stops', async () => {
    const agent = await startAgentOnHost(network.addHost(BOX_IP));
    const browser = await discoverAgents();

    await agent.stopAgent();

    await expect(waitUntil(() => browser.services.length === 0)).resolves.toBeUndefined();
  });
});

describe('the announcement', () => {
  function buildExpectedRecords(ip: string) {
    return Array(ANNOUNCEMENT_COUNT).fill({ data: ip, flush: true, ttl: 120 });
  }

  test('omits the addresses of other interfaces', async () => {
    const box = network.addHost(BOX_IP);
    box.runIpCommands(
      ...listInterfaceCommands('docker0', '172.17.0.1/16'),
      ...listInterfaceCommands('waydroid0', '192.168.240.1/24'),
      ...listInterfaceCommands('usb0', '192.168.42.2/24'),
    );

    const addressRecords = await recordAnnouncements(() => startAgentOnHost(box));

    expect(addressRecords).toMatchObject(buildExpectedRecords(BOX_IP));
  });

  test('follows a network that comes up after the agent', async () => {
    const box = network.addOfflineHost();
    await startAgentOnHost(box);

    const addressRecords = await recordAnnouncements(() =>
      network.connectHost(box, 'eth0', BOX_IP),
    );

    expect(addressRecords).toMatchObject(buildExpectedRecords(BOX_IP));
  });

  test('of a new address reconnects a paired phone that cached the old one', async () => {
    const box = network.addHost(BOX_IP);
    const agent = await startAgentOnHost(box);
    const { client } = await pairPhone(await startPhoneServices(network), agent);
    const expectedInfo = await fetchAgentInfo(client);

    box.runIpCommands('address flush dev eth0', `address add ${OTHER_IP}/24 dev eth0`);
    client.closeConnections();

    const fetchInfo = () => fetchAgentInfo(client).catch(() => null);
    expect(await pollUntil(fetchInfo, { timeoutMs: 20_000 })).toEqual(expectedInfo);
  });

  test('names a new address with the cache-flush bit', async () => {
    const box = network.addHost(BOX_IP);
    await recordAnnouncements(() => startAgentOnHost(box));

    const addressRecords = await recordAnnouncements(() =>
      box.runIpCommands('address flush dev eth0', `address add ${OTHER_IP}/24 dev eth0`),
    );

    expect(addressRecords).toMatchObject(buildExpectedRecords(OTHER_IP));
  });
});
