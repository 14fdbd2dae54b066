import { createSocket } from 'node:dgram';
import Bonjour from 'bonjour-service';
import type { LinuxHost, ServiceAdvertisement } from './linuxHost.types';
import { logEvent } from './logEvent';
import { listLanAddresses } from './lanAddresses';

const MDNS_PORT = 5353;
const MDNS_GROUP_ADDRESS = '224.0.0.251';
const MDNS_PACKET_TTL = 255;
const OFFLINE_CHECK_INTERVAL_MS = 3000;

type AdvertiserHost = Pick<LinuxHost, 'listInterfaceAddresses' | 'writeLogLine'>;

/**
 * Advertises the agent by mDNS. bonjour-service fixes its address records when it publishes, so the
 * addresses are compared whenever a phone asks, and on a timer only while the box has none.
 *
 * The socket is created here because the library's own polls the interfaces every 5 s, and ends
 * the process with an unhandled error when the port cannot be bound.
 */
export class MdnsAdvertiser {
  // Avahi, systemd-resolved and Steam bind the same port.
  private readonly socket = createSocket({ type: 'udp4', reuseAddr: true });
  private bonjour: Bonjour | null = null;
  private publishedAddresses: string[] = [];
  private offlineTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly host: AdvertiserHost,
    private readonly advertisement: ServiceAdvertisement,
  ) {
    this.socket.on('error', this.logFailure);
    this.socket.on('message', (packet) => {
      if (packet.includes(advertisement.type)) this.refreshRecords();
    });
    this.socket.bind(MDNS_PORT, () => this.startResponder());
  }

  async withdrawService(): Promise<void> {
    clearTimeout(this.offlineTimer);
    const { bonjour } = this;
    this.bonjour = null;
    if (!bonjour) {
      this.socket.close();
      return;
    }
    await new Promise((resolve) => bonjour.unpublishAll(resolve));
    await new Promise((resolve) => bonjour.destroy(resolve));
  }

  private startResponder(): void {
    this.socket.setMulticastTTL(MDNS_PACKET_TTL);
    const socketOptions = { socket: this.socket, port: MDNS_PORT, bind: false, multicast: false };
    this.bonjour = new Bonjour(socketOptions, this.logFailure);
    this.refreshRecords();
  }

  private refreshRecords(): void {
    if (!this.bonjour) return;
    const addresses = listLanAddresses(this.host).map(({ address }) => address);
    clearTimeout(this.offlineTimer);
    if (addresses.length === 0) {
      this.offlineTimer = setTimeout(() => this.refreshRecords(), OFFLINE_CHECK_INTERVAL_MS);
      return;
    }
    if (addresses.join() === this.publishedAddresses.join()) return;

    this.publishedAddresses = addresses;
    for (const address of addresses) this.joinGroup(address);
    this.bonjour.unpublishAll();
    // `<hostname>.local` belongs to the system's own responder, and a second box can claim it too.
    // The service name is unique, so it serves as the target and needs no probe.
    const host = `${this.advertisement.name}.local`;
    this.bonjour.publish({ ...this.advertisement, host, probe: false, disableIPv6: true });
  }

  private joinGroup(interfaceAddress: string): void {
    try {
      this.socket.addMembership(MDNS_GROUP_ADDRESS, interfaceAddress);
    } catch (error) {
      // A membership belongs to the interface, so it is still there after a change of address.
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') this.logFailure(error);
    }
  }

  private readonly logFailure = (error: unknown): void => {
    logEvent(this.host, 'mDNS failed', { cause: String(error) });
  };
}
