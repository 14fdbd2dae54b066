import { requestWakePacket } from '@armrest/mobile/src/services/agent/api/wakeOnLan.api';
import { sendWakePackets } from '@armrest/mobile/src/services/network/wakeOnLan';
import { waitUntil } from '../support/waitUntil';
import { BOX_IP, PHONE_IP, VPN_COMMANDS, type HomeNetwork } from './harness/homeNetwork';
import { startPhoneServices } from './harness/phoneServices';
import { createTestNetwork, pairPhone, startAgentOnHost } from './harness/testNetwork';

const SLEEPING_IP = '192.168.77.30';
const SLEEPING_MAC_ADDRESS = '02:00:00:00:77:30';

/**
 * Adds a host that answers nothing, like the adapter of a suspended box. Returns a function that
 * counts the magic packets that it has received: six bytes of 0xff, then its MAC address 16 times.
 */
function addSleepingBox(network: HomeNetwork): () => number {
  const host = network.addHost(SLEEPING_IP);
  host.runIpCommands('address flush dev eth0', `link set eth0 address ${SLEEPING_MAC_ADDRESS}`);
  const fields = ['ffffffffffff', ...Array(16).fill(SLEEPING_MAC_ADDRESS.replaceAll(':', ''))];
  // The payload starts 64 bits after the start of the UDP header.
  const matches = fields.map((hex, index) => `@th,${64 + 48 * index},48 0x${hex}`);
  const ruleset = `
    table netdev adapter {
      chain ingress {
        type filter hook ingress device eth0 priority 0; policy drop
        udp dport 9 ${matches.join(' ')} counter
      }
    }`;
  host.runProgram(['nft', '--file', '-'], ruleset);
  return () => Number(/packets (\d+)/.exec(host.runProgram(['nft', 'list', 'ruleset']))?.[1]);
}

test("the phone's broadcasts reach an adapter that does not answer ARP", async () => {
  const network = createTestNetwork();
  const countMagicPackets = addSleepingBox(network);

  await sendWakePackets(await startPhoneServices(network), {
    macAddresses: [SLEEPING_MAC_ADDRESS],
    targetIp: SLEEPING_IP,
    subnet: { ipAddress: PHONE_IP, subnetMask: '255.255.255.0' },
  });

  // Three rounds go to two broadcast addresses. The unicast packets never leave the phone.
  await waitUntil(() => countMagicPackets() >= 6);
  expect(countMagicPackets()).toBe(6);
});

test('a box with VPN routes relays a magic packet onto the LAN', async () => {
  const network = createTestNetwork();
  const countMagicPackets = addSleepingBox(network);
  const box = network.addHost(BOX_IP);
  box.runIpCommands(...VPN_COMMANDS);
  const agent = await startAgentOnHost(box);
  const { client } = await pairPhone(await startPhoneServices(network), agent);

  await requestWakePacket(client, SLEEPING_MAC_ADDRESS);

  await waitUntil(() => countMagicPackets() > 0);
  expect(countMagicPackets()).toBe(1);
});
