import type { InterfaceAddress, LinuxHost } from './linuxHost.types';

/** The interfaces of containers, virtual machines and VPNs. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|cni|docker|ham|incus|lxc|lxd|podman|pvpn|tap|vbox|veth|virbr|vmnet|waydroid|zt)/;
/** A VPN tunnel interface reports this MAC address. */
const NULL_MAC_ADDRESS = '00:00:00:00:00:00';

/** The IPv4 addresses at which a phone on the home network can reach the box. */
export function listLanAddresses(
  host: Pick<LinuxHost, 'listInterfaceAddresses'>,
): InterfaceAddress[] {
  return host
    .listInterfaceAddresses()
    .filter(
      ({ family, interfaceName, macAddress }) =>
        family === 'IPv4' &&
        macAddress !== NULL_MAC_ADDRESS &&
        !VIRTUAL_INTERFACE_PATTERN.test(interfaceName),
    );
}
