import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { WAKE_ON_LAN_PORT } from '@armrest/shared';
import type { SimulatedNetwork } from '../network/simulatedNetwork';

/** Removes one entry from the simulated network. */
export type Unregister = () => void;

/** A fake TV's servers, connections and Wake-on-LAN receiver. */
export class FakeTvNetworkInterface {
  private readonly serversByPort = new Map<number, Server>();
  private readonly sockets = new Set<Socket>();
  private unregisterWakePort: Unregister | null = null;

  constructor(
    private readonly network: SimulatedNetwork,
    public ip: string,
  ) {}

  get openSocketCount(): number {
    return this.sockets.size;
  }

  /** Binds `server` to an ephemeral loopback port. `port` is its number on the simulated network. */
  async bindServer(server: Server, port: number): Promise<void> {
    this.serversByPort.set(port, server);
    server.on('connection', (socket: Socket) => {
      this.sockets.add(socket.setNoDelay(true));
      socket.on('close', () => this.sockets.delete(socket));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  }

  registerPort(port: number): Unregister {
    const server = this.serversByPort.get(port);
    if (!server) throw new Error(`Fake TV is not started: ip=${this.ip} port=${port}`);
    return this.network.registerTcpPort(this.ip, port, (server.address() as AddressInfo).port);
  }

  /** Replaces the previous receiver. It stays registered while the TV is offline. */
  watchMagicPackets(macAddresses: string[], onMagicPacket: () => void): void {
    this.unregisterWakePort?.();
    const macPattern = macAddresses.join('|').replaceAll(':', '');
    const packetPattern = new RegExp(`^f{12}(${macPattern})\\1{15}$`);
    this.unregisterWakePort = this.network.registerUdpPort(this.ip, WAKE_ON_LAN_PORT, (bytes) => {
      if (packetPattern.test(Buffer.from(bytes).toString('hex'))) onMagicPacket();
    });
  }

  dropConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  async close(): Promise<void> {
    this.unregisterWakePort?.();
    const servers = [...this.serversByPort.values()];
    this.serversByPort.clear();
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
  }
}
