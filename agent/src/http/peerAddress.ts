import { BlockList, isIPv6 } from 'node:net';
import type { InterfaceAddress, LinuxHost } from '../host/linuxHost.types';

export const LOOPBACK_IP = '127.0.0.1';

type Subnet = Pick<InterfaceAddress, 'address' | 'prefixLength'>;

const LOOPBACK_SUBNETS = createSubnetList([
  { address: '127.0.0.0', prefixLength: 8 },
  { address: '::1', prefixLength: 128 },
]);
const PRIVATE_AND_LINK_LOCAL_SUBNETS = createSubnetList([
  { address: '10.0.0.0', prefixLength: 8 },
  { address: '172.16.0.0', prefixLength: 12 },
  { address: '192.168.0.0', prefixLength: 16 },
  { address: '169.254.0.0', prefixLength: 16 },
  { address: 'fc00::', prefixLength: 7 },
  { address: 'fe80::', prefixLength: 10 },
]);

export function isLoopbackAddress(address: string): boolean {
  return isInSubnets(address, LOOPBACK_SUBNETS);
}

/** Returns false for an internet peer, which can connect through a forwarded port or IPv6. */
export function isLanPeer(host: LinuxHost, address: string): boolean {
  return (
    isLoopbackAddress(address) ||
    isInSubnets(address, PRIVATE_AND_LINK_LOCAL_SUBNETS) ||
    isInSubnets(address, createSubnetList(host.listInterfaceAddresses()))
  );
}

function createSubnetList(subnets: Subnet[]): BlockList {
  const subnetList = new BlockList();
  for (const subnet of subnets) {
    subnetList.addSubnet(subnet.address, subnet.prefixLength, getFamily(subnet.address));
  }
  return subnetList;
}

function isInSubnets(address: string, subnetList: BlockList): boolean {
  return subnetList.check(address, getFamily(address));
}

function getFamily(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}
