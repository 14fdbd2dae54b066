/** The `ip` commands for an interface that has a carrier and leads to no other host. */
export function listInterfaceCommands(interfaceName: string, cidr: string): string[] {
  return [
    `link add name ${interfaceName} type veth peer name veth-${interfaceName}`,
    `link set veth-${interfaceName} up`,
    `link set ${interfaceName} up`,
    `address add ${cidr} dev ${interfaceName}`,
  ];
}

/** The two routes with which OpenVPN overrides the default route. They cover multicast too. */
export const VPN_COMMANDS = [
  ...listInterfaceCommands('tap0', '10.8.0.2/24'),
  'route add 0.0.0.0/1 dev tap0',
  'route add 128.0.0.0/1 dev tap0',
];
