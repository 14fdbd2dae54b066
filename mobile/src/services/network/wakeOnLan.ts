import { buildMagicPacket, waitForDelay, WAKE_ON_LAN_PORT } from '@armrest/shared';
import { IPv4 } from 'ipaddr.js';
import type { NetworkStatus } from '../../platform/network.types';
import type { PlatformServices } from '../../platform/platform.types';
import { formatSubnetCidr } from '../../utils/subnetCidr';

const LIMITED_BROADCAST_ADDRESS = '255.255.255.255';
// UDP has no retransmission, and Wi-Fi does not acknowledge broadcasts.
const ROUND_COUNT = 3;
const ROUND_INTERVAL_MS = 100;
// Not a magic packet, so it wakes no device.
const PROBE_PACKET = Uint8Array.of(0);

/** A `unicast` packet reaches a sleeping device only until the phone's ARP entry for it expires. */
export type WakeDelivery = 'broadcast' | 'unicast';

interface WakeTarget {
  macAddresses: string[];
  targetIp: string;
  subnet: NetworkStatus['subnet'];
}

function listBroadcastAddresses(subnet: NetworkStatus['subnet']): string[] {
  const cidr = formatSubnetCidr(subnet);
  const subnetBroadcastAddress = cidr && IPv4.broadcastAddressFromCIDR(cidr).toString();
  const addresses = [LIMITED_BROADCAST_ADDRESS, subnetBroadcastAddress];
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

/** iOS refuses broadcasts from an app without the multicast entitlement. */
export function canSendBroadcast(
  platform: Pick<PlatformServices, 'openUdpSocket'>,
  subnet: NetworkStatus['subnet'],
): Promise<boolean> {
  const probes = listBroadcastAddresses(subnet).map((address) =>
    sendRounds(platform, [PROBE_PACKET], address),
  );
  return Promise.any(probes).then(
    () => true,
    () => false,
  );
}

/**
 * Sends the magic packet of each MAC address by broadcast and by unicast. Rejects only when every
 * destination fails.
 */
export async function sendWakePackets(
  platform: Pick<PlatformServices, 'openUdpSocket'>,
  { macAddresses, targetIp, subnet }: WakeTarget,
): Promise<WakeDelivery> {
  if (macAddresses.length === 0) throw new Error(`macAddresses is empty: targetIp=${targetIp}`);

  const packets = macAddresses.map(buildMagicPacket);
  const results = await Promise.allSettled(
    [...listBroadcastAddresses(subnet), targetIp].map((address) =>
      sendRounds(platform, packets, address),
    ),
  );
  if (results.every((result) => result.status === 'rejected')) {
    const causes = results.map(({ reason }) => String(reason)).join('; ');
    throw new Error(
      `Wake-on-LAN failed for each destination: targetIp=${targetIp} causes=${causes}`,
    );
  }
  const broadcastResults = results.slice(0, -1);
  return broadcastResults.some(({ status }) => status === 'fulfilled') ? 'broadcast' : 'unicast';
}
