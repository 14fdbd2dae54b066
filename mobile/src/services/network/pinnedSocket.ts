import type { ByteSocket, SocketFactory, TlsConnectOptions } from '../../platform/network.types';
import { computeFingerprint } from './fingerprint';

export class FingerprintMismatchError extends Error {
  override readonly name = 'FingerprintMismatchError';

  constructor(
    readonly actualFingerprint: string,
    message: string,
  ) {
    super(message);
  }
}

interface PinnedConnectOptions extends TlsConnectOptions {
  /** Undefined only for pairing, which authenticates the observed fingerprint with the PIN. */
  expectedFingerprint: string | undefined;
}

export interface PinnedSocket {
  socket: ByteSocket;
  fingerprint: string;
}

/** Opens a TLS connection. On a fingerprint mismatch it is closed before any write. */
export async function openPinnedSocket(
  sockets: SocketFactory,
  { expectedFingerprint, ...connectOptions }: PinnedConnectOptions,
): Promise<PinnedSocket> {
  const { socket, peerPublicKey } = await sockets.connectTls(connectOptions);
  try {
    const fingerprint = computeFingerprint(peerPublicKey);
    if (expectedFingerprint !== undefined && fingerprint !== expectedFingerprint) {
      throw new FingerprintMismatchError(
        fingerprint,
        `Fingerprint mismatch: host=${connectOptions.host} expected=${expectedFingerprint} actual=${fingerprint}`,
      );
    }
    return { socket, fingerprint };
  } catch (error) {
    socket.close();
    throw error;
  }
}
