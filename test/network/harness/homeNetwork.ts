import { randomUUID } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { NetworkHost } from './networkHost';

const ROUTER_IP = '192.168.77.1';
export const PHONE_IP = '192.168.77.10';
export const BOX_IP = '192.168.77.20';

// The agent starts with a `$PATH` that has no system directory.
const IP_PROGRAM_PATH = '/sbin/ip';

/**
 * The subnet 192.168.77.0/24 on the real kernel: a bridge in the router's namespace, with a veth
 * pair to each host. This process is the phone, so it must run under `run-isolated`.
 */
export class HomeNetwork {
  readonly phone = new NetworkHost([]);

  private readonly hosts = new Map<string, NetworkHost>();
  private readonly routerNamespace = createNamespaceName();
  private readonly router: NetworkHost;
  private portCount = 0;

  constructor() {
    assertNoUplink();
    this.router = this.createHost(this.routerNamespace);
    this.router.runIpCommands(
      'link add name lan type bridge',
      `address add ${ROUTER_IP}/24 dev lan`,
      'link set lan up',
    );
    this.connectHost(this.phone, 'wlan0', PHONE_IP);
  }

  /** Adds a host whose `eth0` has the address `ip`. */
  addHost(ip: string): NetworkHost {
    const host = this.addOfflineHost();
    this.connectHost(host, 'eth0', ip);
    return host;
  }

  addOfflineHost(): NetworkHost {
    return this.createHost(createNamespaceName());
  }

  /** Creates the interface with its address and a default route, as plugging in an adapter does. */
  connectHost(host: NetworkHost, interfaceName: string, ip: string): void {
    this.portCount += 1;
    const portName = `port${this.portCount}`;
    host.runIpCommands(
      `link add name ${interfaceName} type veth peer name ${portName} netns ${this.routerNamespace}`,
    );
    this.router.runIpCommands(`link set ${portName} master lan up`);
    host.runIpCommands(
      `link set ${interfaceName} up`,
      `address add ${ip}/24 broadcast + dev ${interfaceName}`,
      `route add default via ${ROUTER_IP} dev ${interfaceName} metric ${this.portCount}`,
    );
  }

  /** Drops this share of the packets between all hosts, in each direction. 100 is an outage. */
  setPacketLoss(lossPercent: number): void {
    const ruleset = `
      flush ruleset
      table bridge faults {
        chain forward {
          type filter hook forward priority 0
          numgen random mod 100 offset 1 <= ${lossPercent} drop
        }
      }`;
    this.router.runProgram(['nft', '--file', '-'], lossPercent > 0 ? ruleset : 'flush ruleset');
  }

  async destroyNetwork(): Promise<void> {
    await Promise.all([this.phone, ...this.hosts.values()].map((host) => host.stopPrograms()));
    const deletions = [...this.hosts.keys()].map((name) => `netns delete ${name}`);
    this.phone.runIpCommands('link delete wlan0', ...deletions);
  }

  private createHost(namespaceName: string): NetworkHost {
    this.phone.runIpCommands(`netns add ${namespaceName}`);
    const host = new NetworkHost([IP_PROGRAM_PATH, 'netns', 'exec', namespaceName]);
    this.hosts.set(namespaceName, host);
    host.runIpCommands('link set lo up');
    return host;
  }
}

function createNamespaceName(): string {
  return `armrest-${randomUUID()}`;
}

function assertNoUplink(): void {
  const interfaceNames = Object.keys(networkInterfaces()).filter((name) => name !== 'lo');
  if (interfaceNames.length === 0) return;
  throw new Error(
    `Process has network interfaces, start it with run-isolated: interfaceNames=${interfaceNames.join()}`,
  );
}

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
