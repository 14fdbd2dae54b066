import { isDeepStrictEqual } from 'node:util';
import { readHostFileSync } from '../hostFiles';
import { listLanAddresses } from '../lanAddresses';
import type { LinuxHost, ServiceAdvertisement } from '../linuxHost.types';
import { logError } from '../logEvent';
import { InterfaceResponder } from './interfaceResponder';
import { buildServiceRecords } from './serviceRecords';

// The runtime has no event for a change of address.
const INTERFACE_POLL_INTERVAL_MS = 3000;

type AdvertiserHost = Pick<LinuxHost, 'rootDirectory' | 'listInterfaceAddresses' | 'writeLogLine'>;

interface LanInterface {
  /** A reconnected adapter can keep its name and address, but it loses its group membership. */
  kernelIndex: string | null;
  addresses: [string, ...string[]];
}

/** Advertises a service by mDNS on each LAN interface, with the addresses of that interface. */
export class MdnsAdvertiser {
  private readonly pollTimer = setInterval(
    () => this.updateResponders(),
    INTERFACE_POLL_INTERVAL_MS,
  );
  private interfaces: LanInterface[] = [];
  private responders: InterfaceResponder[] = [];

  constructor(
    private readonly host: AdvertiserHost,
    private readonly advertisement: ServiceAdvertisement,
  ) {
    this.updateResponders();
  }

  async withdrawService(): Promise<void> {
    clearInterval(this.pollTimer);
    await Promise.all(this.responders.map((responder) => responder.sendGoodbye()));
    this.replaceResponders([]);
  }

  private updateResponders(): void {
    try {
      const interfaces = this.listInterfaces();
      if (!isDeepStrictEqual(interfaces, this.interfaces)) this.replaceResponders(interfaces);
    } catch (error) {
      logError(this.host, 'Network interfaces were not read', { cause: String(error) });
    }
  }

  /** An unchanged interface announces again too, which flushes a removed address from caches. */
  private replaceResponders(interfaces: LanInterface[]): void {
    for (const responder of this.responders) responder.closeSocket();
    this.interfaces = interfaces;
    this.responders = interfaces.map(({ addresses }) => {
      const records = buildServiceRecords(this.advertisement, addresses);
      return new InterfaceResponder(this.host, addresses[0], records);
    });
  }

  private listInterfaces(): LanInterface[] {
    const { boundAddress } = this.advertisement;
    const interfaces = new Map<string, LanInterface>();
    for (const { interfaceName, address } of listLanAddresses(this.host)) {
      if (boundAddress !== undefined && address !== boundAddress) continue;
      const knownInterface = interfaces.get(interfaceName);
      if (knownInterface) {
        knownInterface.addresses.push(address);
      } else {
        const kernelIndex = readHostFileSync(this.host, `/sys/class/net/${interfaceName}/ifindex`);
        interfaces.set(interfaceName, { kernelIndex, addresses: [address] });
      }
    }
    return [...interfaces.values()];
  }
}
