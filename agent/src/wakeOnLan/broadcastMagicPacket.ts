import { buildMagicPacket, WAKE_ON_LAN_PORT } from '@armrest/shared';
import { IPv4 } from 'ipaddr.js';
import { listLanAddresses } from '../host/lanAddresses';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';

/** A /31 or /32 subnet has no broadcast address. */
const MAX_BROADCAST_PREFIX_LENGTH = 30;

/** Sends to each of the box's own IPv4 subnets, and resolves when one send has succeeded. */
export async function broadcastMagicPacket(host: LinuxHost, macAddress: string): Promise<void> {
  const addresses = listBroadcastAddresses(host);
  if (addresses.length === 0) {
    throw new ApiError('unsupported', `No IPv4 subnet to broadcast on: macAddress=${macAddress}`);
  }
  const packet = buildMagicPacket(macAddress);
  try {
    await Promise.any(
      addresses.map((address) => host.sendBroadcast(packet, address, WAKE_ON_LAN_PORT)),
    );
  } catch {
    throw new ApiError('command_failed', `Every broadcast failed: addresses=${addresses.join()}`);
  }
}

function listBroadcastAddresses(host: LinuxHost): string[] {
  const addresses = listLanAddresses(host)
    .filter(({ prefixLength }) => prefixLength <= MAX_BROADCAST_PREFIX_LENGTH)
    .map(({ address, prefixLength }) =>
      IPv4.broadcastAddressFromCIDR(`${address}/${prefixLength}`).toString(),
    );
  return [...new Set(addresses)];
}
