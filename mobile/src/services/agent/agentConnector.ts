import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import type { AgentClientOptions, ResolvedAddress } from './agentClient.types';
import { AgentError } from './agentError';
import { connectToTarget, type AgentSocket } from './agentSocket';

const MDNS_TIMEOUT_MS = 1500;

function isSameAddress(first: ResolvedAddress | null, second: ResolvedAddress): boolean {
  return first?.ip === second.ip && first.port === second.port;
}

/** Opens sockets to one paired agent: at the address that mDNS reports, or else at `lastIp`. */
export class AgentConnector {
  private isFallbackInUse = false;

  constructor(private readonly options: AgentClientOptions) {}

  /**
   * Once the fallback has worked, connections do not wait for mDNS until `lastIp` fails or mDNS
   * confirms it. Otherwise each reconnect would freeze the controller for `MDNS_TIMEOUT_MS`.
   */
  async openSocket(isCancelled: () => boolean = () => false): Promise<AgentSocket> {
    const { serviceName, lastIp, port } = this.options.getEndpoint();
    const fallbackAddress: ResolvedAddress = { ip: lastIp, port, source: 'fallback' };
    const lookup = this.resolveAddress(serviceName);

    const mdnsAddress = this.isFallbackInUse ? null : await lookup;
    try {
      if (mdnsAddress) return await this.connectToAddress(mdnsAddress, isCancelled);
    } catch (error) {
      if (isSameAddress(mdnsAddress, fallbackAddress)) throw error;
    }

    try {
      const agentSocket = await this.connectToAddress(fallbackAddress, isCancelled);
      this.isFallbackInUse = true;
      void lookup.then((address) => {
        if (isSameAddress(address, fallbackAddress)) this.resetAddress();
      });
      return agentSocket;
    } catch (error) {
      this.resetAddress();
      throw error;
    }
  }

  /** Makes the next connection wait for mDNS. */
  resetAddress(): void {
    this.isFallbackInUse = false;
  }

  private async resolveAddress(serviceName: string): Promise<ResolvedAddress | null> {
    const { mdns } = this.options.platform;
    const service = await mdns.resolveService(AGENT_SERVICE_TYPE, serviceName, MDNS_TIMEOUT_MS);
    return service && { ip: service.ip, port: service.port, source: 'mdns' };
  }

  private async connectToAddress(
    address: ResolvedAddress,
    isCancelled: () => boolean,
  ): Promise<AgentSocket> {
    const { platform, getEndpoint, onConnected } = this.options;
    function throwIfCancelled(): void {
      if (isCancelled())
        throw new AgentError('cancelled', `Connection cancelled: ip=${address.ip}`);
    }

    throwIfCancelled();
    const target = { ...address, expectedFingerprint: getEndpoint().certFingerprint };
    const agentSocket = await connectToTarget(platform.sockets, target);
    try {
      throwIfCancelled();
      onConnected?.(address);
      return agentSocket;
    } catch (error) {
      agentSocket.socket.close();
      throw error;
    }
  }
}
