import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import type { AgentClientOptions, ResolvedAddress } from './agentClient.types';
import { AgentError } from './agentError';
import { connectToTarget, type AgentSocket } from './agentSocket';

const MDNS_TIMEOUT_MS = 1500;
// The time to live of an mDNS address record (RFC 6762, section 10).
const MAX_ADDRESS_AGE_MS = 120_000;

function isSameAddress(first: ResolvedAddress | null, second: ResolvedAddress): boolean {
  return first?.ip === second.ip && first.port === second.port;
}

/** Opens sockets to one paired agent: at the address that mDNS reports, or else at `lastIp`. */
export class AgentConnector {
  /** The address of the latest connection, until a connection fails. */
  private cachedAddress: ResolvedAddress | null = null;
  /** Wall-clock time, because the monotonic clock stops while a phone sleeps. */
  private confirmedAtMs = 0;

  constructor(private readonly options: AgentClientOptions) {}

  /**
   * Each connection starts a lookup, but waits for it only when no recent address works. A lookup
   * takes at least 250 ms on iOS, and `MDNS_TIMEOUT_MS` where mDNS is blocked.
   */
  async openSocket(isCancelled: () => boolean = () => false): Promise<AgentSocket> {
    const lookup = this.resolveAddress(this.options.getEndpoint().serviceName);
    const agentSocket = await this.connectToAnyAddress(lookup, isCancelled);
    void lookup.then((mdnsAddress) => this.applyLookup(mdnsAddress));
    return agentSocket;
  }

  /** Records a response from the agent, which keeps the cached address recent. */
  confirmAddress(): void {
    this.confirmedAtMs = Date.now();
  }

  /** Makes the next connection wait for mDNS. */
  resetAddress(): void {
    this.cachedAddress = null;
  }

  /** Tries the cached address, the result of `lookup` and `lastIp` in that order, each once. */
  private async connectToAnyAddress(
    lookup: Promise<ResolvedAddress | null>,
    isCancelled: () => boolean,
  ): Promise<AgentSocket> {
    const { lastIp, port } = this.options.getEndpoint();
    const fallbackAddress: ResolvedAddress = { ip: lastIp, port, source: 'fallback' };
    const isCacheRecent = Date.now() - this.confirmedAtMs <= MAX_ADDRESS_AGE_MS;
    const failedAddresses: ResolvedAddress[] = [];
    let lastError: unknown;

    for (const candidate of [isCacheRecent ? this.cachedAddress : null, lookup, fallbackAddress]) {
      const address = await candidate;
      if (!address || failedAddresses.some((other) => isSameAddress(other, address))) continue;
      try {
        return await this.connectToAddress(address, isCancelled);
      } catch (error) {
        if (isCancelled()) throw error;
        this.resetAddress();
        failedAddresses.push(address);
        lastError = error;
      }
    }
    throw lastError;
  }

  /** The next connection reports `mdns` as its source only if the latest lookup confirmed it. */
  private applyLookup(mdnsAddress: ResolvedAddress | null): void {
    if (!this.cachedAddress) return;
    const source = isSameAddress(mdnsAddress, this.cachedAddress) ? 'mdns' : 'fallback';
    this.cachedAddress = { ...this.cachedAddress, source };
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
      this.cachedAddress = address;
      this.confirmAddress();
      return agentSocket;
    } catch (error) {
      agentSocket.socket.close();
      throw error;
    }
  }
}
