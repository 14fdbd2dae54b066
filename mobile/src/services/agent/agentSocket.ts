import type { SocketFactory } from '../../platform/network.types';
import {
  FingerprintMismatchError,
  openPinnedSocket,
  type PinnedSocket,
} from '../network/pinnedSocket';
import { AgentError } from './agentError';

// Allows one retransmitted SYN (1 s) before the TLS handshake.
const CONNECT_TIMEOUT_MS = 2500;

export interface AgentTarget {
  ip: string;
  port: number;
  expectedFingerprint?: string;
}

export interface AgentSocket extends PinnedSocket {
  /** The value of the `Host` header. */
  host: string;
}

export class UnexpectedKeyError extends AgentError {
  constructor(
    readonly actualFingerprint: string,
    message: string,
  ) {
    super('fingerprint_mismatch', message);
  }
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
      throw new UnexpectedKeyError(error.actualFingerprint, error.message);
    }
    const details = `ip=${ip} port=${port} cause=${String(error)}`;
    throw new AgentError('unreachable', `Connection failed: ${details}`);
  }
}
