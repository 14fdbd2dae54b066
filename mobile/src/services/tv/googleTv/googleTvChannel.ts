import { raceWithTimeout } from '@armrest/shared';
import type { ByteSocket, ClientIdentity, RsaPublicKey } from '../../../platform/network.types';
import { computeFingerprint } from '../../network/fingerprint';
import { createCancelledError, watchAbort } from '../cancellation';
import type { TvIdentity } from '../tv.types';
import { TvError, wrapTransportError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { CONNECT_TIMEOUT_MS } from '../tvTimeouts';
import { loadClientIdentity } from './clientIdentity';
import { encodeFrame, FrameDecoder, type ProtobufFields, type ProtobufMessage } from './protobuf';

export const REMOTE_PORT = 6466;
export const PAIRING_PORT = 6467;

/** Protobuf messages over one mutual TLS connection, for one reader. */
export class GoogleTvChannel {
  private readonly decoder = new FrameDecoder();
  private readonly unreadMessages: ProtobufMessage[] = [];
  private closeError: TvError | null = null;
  private notifyReader: (() => void) | null = null;

  constructor(
    private readonly socket: ByteSocket,
    readonly serverPublicKey: RsaPublicKey,
    { endpoint, signal }: TvContext,
  ) {
    watchAbort(signal, () => this.close(createCancelledError('GoogleTvChannel')));
    socket.setListener({
      onData: (chunk) => this.handleChunk(chunk),
      onClose: (error) => this.close(wrapTransportError(error, endpoint.ip)),
    });
  }

  writeMessage(fields: ProtobufFields): void {
    this.socket.write(encodeFrame(fields));
    // The TV sends no ping while the phone sends keys, so this restarts the reader's timeout.
    this.notifyReader?.();
  }

  /**
   * Rejects with a `TvError` once closed, or with a `TimeoutError` after `timeoutMs` without traffic
   * in either direction.
   */
  async readMessage(timeoutMs: number): Promise<ProtobufMessage> {
    for (;;) {
      const message = this.unreadMessages.shift();
      if (message) return message;
      if (this.closeError) throw this.closeError;
      const notification = new Promise<void>((resolve) => (this.notifyReader = resolve));
      await raceWithTimeout(notification, timeoutMs, 'Google TV message');
    }
  }

  private handleChunk(chunk: Uint8Array): void {
    try {
      this.unreadMessages.push(...this.decoder.decodeChunk(chunk));
      if (this.unreadMessages.length > 0) this.notifyReader?.();
    } catch (error) {
      this.close(new TvError('rejected', `Invalid Google TV frame: cause=${String(error)}`, error));
    }
  }

  private close(error: TvError): void {
    this.closeError ??= error;
    this.socket.close();
    this.notifyReader?.();
  }
}

export async function openGoogleTvChannel(
  context: TvContext,
  port: number,
  clientIdentity: ClientIdentity,
): Promise<GoogleTvChannel> {
  const host = context.endpoint.ip;
  try {
    const options = { host, port, clientIdentity, timeoutMs: CONNECT_TIMEOUT_MS };
    const { socket, peerPublicKey } = await context.platform.sockets.connectTls(options);
    return new GoogleTvChannel(socket, peerPublicKey, context);
  } catch (error) {
    throw wrapTransportError(error, host);
  }
}

/**
 * Reads the certificate on the pairing port, which accepts an unpaired client. That handshake needs a
 * client identity, so before the phone's first pairing only a TCP connection is opened.
 */
export async function probeGoogleTv({
  platform,
  endpoint,
}: TvContext): Promise<Partial<TvIdentity>> {
  const clientIdentity = await loadClientIdentity(platform.keychain);
  const options = { host: endpoint.ip, port: PAIRING_PORT, timeoutMs: CONNECT_TIMEOUT_MS };
  try {
    if (!clientIdentity) {
      (await platform.sockets.connectTcp({ ...options, port: REMOTE_PORT })).close();
      return {};
    }
    const { socket, peerPublicKey } = await platform.sockets.connectTls({
      ...options,
      clientIdentity,
    });
    socket.close();
    return { certFingerprint: computeFingerprint(peerPublicKey) };
  } catch (error) {
    throw wrapTransportError(error, endpoint.ip);
  }
}
