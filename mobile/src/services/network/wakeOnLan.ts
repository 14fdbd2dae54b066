import { buildMagicPacket, waitForDelay, WAKE_ON_LAN_PORT } from '@armrest/shared';
import { IPv4 } from 'ipaddr.js';
import type { NetworkStatus } from '../../platform/network.types';
import type { PlatformServices } from '../../platform/platform.types';
import { formatSubnetCidr } from '../../utils/subnetCidr';

const LIMITED_BROADCAST_ADDRESS = '255.255.255.255';
// UDP has no retransmission, and Wi-Fi does not acknowledge broadcasts.
const ROUND_COUNT = 3;
const ROUND_INTERVAL_MS = 100;

interface WakeTarget {
  macAddresses: string[];
  targetIp: string;
  subnet: NetworkStatus['subnet'];
}

function listDestinations({ targetIp, subnet }: WakeTarget): string[] {
  const cidr = formatSubnetCidr(subnet);
  const subnetBroadcastAddress = cidr && IPv4.broadcastAddressFromCIDR(cidr).toString();
  const addresses = [LIMITED_BROADCAST_ADDRESS, subnetBroadcastAddress, targetIp];
  return [...new Set(addresses)].filter((address) => address !== null);
}

async function sendRounds(
  platform: Pick<PlatformServices, 'openUdpSocket'>,
  packets: Uint8Array[],
  address: string,
): Promise<void> {
  // Each destination has its own socket, because iOS closes a socket whose send fails.
  const socket = await platform.openUdpSocket();
  try {
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      if (roundIndex > 0) await waitForDelay(ROUND_INTERVAL_MS);
      for (const packet of packets) await socket.sendDatagram(packet, address, WAKE_ON_LAN_PORT);
    }
  } finally {
    socket.close();
  }
}

/**
 * Sends the magic packet of each MAC address by broadcast and by unicast. Rejects only when every
 * destination fails: iOS refuses broadcasts from an app without the multicast entitlement.
 */
export async function sendWakePackets(
  platform: Pick<PlatformServices, 'openUdpSocket'>,
  target: WakeTarget,
): Promise<void> {
  const { macAddresses, targetIp } = target;
  if (macAddresses.length === 0) throw new Error(`macAddresses is empty: targetIp=${targetIp}`);

  const packets = macAddresses.map(buildMagicPacket);
  const results = await Promise.allSettled(
    listDestinations(target).map((address) => sendRounds(platform, packets, address)),
  );
  if (results.every((result) => result.status === 'rejected')) {
    const causes = results.map(({ reason }) => String(reason)).join('; ');
    throw new Error(
      `Wake-on-LAN failed for each destination: targetIp=${targetIp} causes=${causes}`,
    );
  }
}
