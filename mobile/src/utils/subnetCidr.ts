import { IPv4 } from 'ipaddr.js';
import type { NetworkStatus } from '../platform/network.types';

/** Such as `192.168.1.23/24`. Null when the platform reports no valid address and mask. */
export function formatSubnetCidr(subnet: NetworkStatus['subnet']): string | null {
  if (!subnet || !IPv4.isValid(subnet.ipAddress) || !IPv4.isValid(subnet.subnetMask)) return null;
  const prefixLength = IPv4.parse(subnet.subnetMask).prefixLengthFromSubnetMask();
  return prefixLength === null ? null : `${subnet.ipAddress}/${prefixLength}`;
}
