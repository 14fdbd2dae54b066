import { AGENT_SERVICE_TYPE } from '@armrest/shared';
import type { SocketFactory } from '../../platform/network.types';
import {
  FingerprintMismatchError,
  openPinnedSocket,
  type PinnedSocket,
} from '../network/pinnedSocket';
import type { AgentClientOptions, ResolvedAddress } from './agentClient.types';
import { AgentError } from './agentError';

const MDNS_TIMEOUT_MS = 1500;
// Allows one retransmitted SYN (1 s) before the TLS handshake.
const CONNECT_TIMEOUT_MS = 2500;

export interface AgentTarget {
  ip: string;
  port: number;
  expectedFingerprint?: string;
}

interface AgentSocket extends PinnedSocket {
  /** The value of the `Host` header. */
  host: string;
}

/** Rejects with `unreachable` or `fingerprint_mismatch`. */
export async function connectToTarget(
  sockets: SocketFactory,
  { ip, port, expectedFingerprint }: AgentTarget,
): Promise<AgentSocket> {
  const connectOptions = { host: ip, port, expectedFingerprint, timeoutMs: CONNECT_TIMEOUT_MS };
  try {
    return { ...(await openPinnedSocket(sockets, connectOptions)), host: `${ip}:${port}` };
  } catch (error) {
    if (error instanceof FingerprintMismatchError) {
      throw new AgentError('fingerprint_mismatch', error.message);
    }
    const details = `ip=${ip} port=${port} cause=${String(error)}`;
    throw new AgentError('unreachable', `Connection failed: ${details}`);
  }
}

/** Connects to the address that mDNS reports and, when that fails, to `lastIp`. */
export async function connectToPairedAgent(
  { platform, getEndpoint, onConnected }: AgentClientOptions,
  isCancelled: () => boolean = () => false,
): Promise<AgentSocket> {
  const { serviceName, lastIp, port, certFingerprint } = getEndpoint();
  const createCancellationError = () =>
    new AgentError('unreachable', `Connection was cancelled: serviceName=${serviceName}`);

  async function connectToAddress(address: ResolvedAddress): Promise<AgentSocket> {
    if (isCancelled()) throw createCancellationError();
    const target = { ...address, expectedFingerprint: certFingerprint };
    const agentSocket = await connectToTarget(platform.sockets, target);
    try {
      if (isCancelled()) throw createCancellationError();
      onConnected?.(address);
      return agentSocket;
    } catch (error) {
      agentSocket.socket.close();
      throw error;
    }
  }

  const fallbackAddress: ResolvedAddress = { ip: lastIp, port, source: 'fallback' };
  const { mdns } = platform;
  const service = await mdns.resolveService(AGENT_SERVICE_TYPE, serviceName, MDNS_TIMEOUT_MS);
  if (!service) return connectToAddress(fallbackAddress);
  try {
    return await connectToAddress({ ip: service.ip, port: service.port, source: 'mdns' });
  } catch (error) {
    if (service.ip === lastIp && service.port === port) throw error;
    return connectToAddress(fallbackAddress);
  }
}
