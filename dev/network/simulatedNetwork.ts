import { EventEmitter } from 'node:events';
import type {
  DatagramListener,
  DiscoveredService,
} from '@armrest/mobile/src/platform/network.types';

const GROUP_ADDRESSES = ['127.0.1.255', '255.255.255.255', '239.255.255.250'];

type DatagramHandler = (bytes: Uint8Array, sendReply: (reply: Uint8Array) => void) => void;

interface DatagramReceiver {
  ip: string;
  port: number;
  handleDatagram: DatagramHandler;
}

/**
 * The simulated home network, 127.0.1.0/24. A TCP address maps to an ephemeral port on 127.0.0.1;
 * datagrams and mDNS records are delivered in process. Each `register…` and `advertise…` method
 * returns the function that undoes it.
 */
export class SimulatedNetwork extends EventEmitter<{ servicesChanged: [] }> {
  private readonly loopbackPorts = new Map<string, number>();
  private readonly datagramReceivers = new Set<DatagramReceiver>();
  private readonly serviceTypes = new Map<DiscoveredService, string>();
  private blocksMdns = false;

  get isMdnsBlocked(): boolean {
    return this.blocksMdns;
  }

  registerTcpPort(ip: string, port: number, loopbackPort: number): () => void {
    this.loopbackPorts.set(`${ip}:${port}`, loopbackPort);
    return () => this.loopbackPorts.delete(`${ip}:${port}`);
  }

  /** Throws for an unregistered address, so no connection is attempted. */
  getLoopbackPort(ip: string, port: number): number {
    const loopbackPort = this.loopbackPorts.get(`${ip}:${port}`);
    if (loopbackPort === undefined) throw new Error(`Connection refused: ip=${ip} port=${port}`);
    return loopbackPort;
  }

  registerUdpPort(ip: string, port: number, handleDatagram: DatagramHandler): () => void {
    const receiver = { ip, port, handleDatagram };
    this.datagramReceivers.add(receiver);
    return () => this.datagramReceivers.delete(receiver);
  }

  sendDatagram(bytes: Uint8Array, address: string, port: number, onReply?: DatagramListener): void {
    for (const receiver of [...this.datagramReceivers]) {
      const isAddressed = receiver.ip === address || GROUP_ADDRESSES.includes(address);
      if (isAddressed && receiver.port === port) {
        receiver.handleDatagram(bytes, (reply) => onReply?.(reply, receiver.ip));
      }
    }
  }

  advertiseService(serviceType: string, service: DiscoveredService): () => void {
    this.serviceTypes.set(service, serviceType);
    this.emit('servicesChanged');
    return () => {
      this.serviceTypes.delete(service);
      this.emit('servicesChanged');
    };
  }

  listServices(serviceType: string): DiscoveredService[] {
    if (this.blocksMdns) return [];
    return [...this.serviceTypes]
      .filter(([, type]) => type === serviceType)
      .map(([service]) => service);
  }

  setMdnsBlocked(isBlocked: boolean): void {
    this.blocksMdns = isBlocked;
    this.emit('servicesChanged');
  }
}
