import { createSocket } from 'node:dgram';
import { AUTHORITATIVE_ANSWER, decode, encode, type Packet } from 'dns-packet';
import type { LinuxHost } from '../linuxHost.types';
import { logError } from '../logEvent';
import { buildGoodbyeRecords, selectAnswers, type ServiceRecord } from './serviceRecords';

export const MDNS_PORT = 5353;
const MDNS_GROUP_ADDRESS = '224.0.0.251';
const MDNS_PACKET_TTL = 255;
const SECOND_ANNOUNCEMENT_DELAY_MS = 1000;

/** Announces `records` and answers queries on the interface that has `interfaceAddress`. */
export class InterfaceResponder {
  // Avahi, systemd-resolved and Steam bind the same port.
  private readonly socket = createSocket({ type: 'udp4', reuseAddr: true });
  private announcementTimer: NodeJS.Timeout | undefined;
  private hasLoggedFailure = false;

  constructor(
    private readonly host: Pick<LinuxHost, 'writeLogLine'>,
    private readonly interfaceAddress: string,
    private readonly records: ServiceRecord[],
  ) {
    this.socket.on('error', (error) => this.logFailure(error));
    this.socket.on('message', (packet) => this.answerQuery(packet));
    // A socket on the wildcard address would take unicast packets away from the other responders.
    this.socket.bind(MDNS_PORT, MDNS_GROUP_ADDRESS, () => this.startResponder());
  }

  sendGoodbye(): Promise<void> {
    return this.sendResponse(buildGoodbyeRecords(this.records));
  }

  closeSocket(): void {
    clearTimeout(this.announcementTimer);
    this.socket.close();
  }

  private startResponder(): void {
    try {
      // Otherwise the routing table selects the interface, and a VPN's routes cover multicast too.
      this.socket.setMulticastInterface(this.interfaceAddress);
      this.socket.setMulticastTTL(MDNS_PACKET_TTL);
      this.socket.addMembership(MDNS_GROUP_ADDRESS, this.interfaceAddress);
    } catch (error) {
      this.logFailure(error);
      return;
    }
    const announceRecords = () => void this.sendResponse(this.records);
    announceRecords();
    this.announcementTimer = setTimeout(announceRecords, SECOND_ANNOUNCEMENT_DELAY_MS);
  }

  private answerQuery(packet: Buffer): void {
    const query = decodeQuery(packet);
    const answers = query ? selectAnswers(this.records, query) : [];
    if (answers.length === 0) return;
    // With the SRV, TXT and A records in the same packet, a phone needs no second query.
    const additionals = this.records.filter(
      (record) => record.type !== 'PTR' && !answers.includes(record),
    );
    void this.sendResponse(answers, additionals);
  }

  /** Logs a failure instead of rejecting. */
  private sendResponse(answers: ServiceRecord[], additionals: ServiceRecord[] = []): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      const packet = encode({
        type: 'response',
        flags: AUTHORITATIVE_ANSWER,
        answers,
        additionals,
      });
      this.socket.send(packet, MDNS_PORT, MDNS_GROUP_ADDRESS, (error) =>
        error ? reject(error) : resolve(),
      );
    }).catch((error: unknown) => this.logFailure(error));
  }

  /** Logs only the first failure, because a VPN's firewall can refuse the answer to every query. */
  private logFailure(error: unknown): void {
    if (this.hasLoggedFailure) return;
    this.hasLoggedFailure = true;
    const { host, interfaceAddress } = this;
    logError(host, 'mDNS failed', { interfaceAddress, cause: String(error) });
  }
}

/** Returns null for a response or a malformed packet. */
function decodeQuery(packet: Buffer): Packet | null {
  try {
    const message = decode(packet);
    return message.type === 'query' ? message : null;
  } catch {
    return null;
  }
}
