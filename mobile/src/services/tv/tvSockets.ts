import type { ByteSocket, SocketFactory } from '../../platform/network.types';
import { computeFingerprint } from '../network/fingerprint';
import { HttpConnection } from '../network/httpConnection';
import { openWebSocket } from '../network/webSocket';
import type { WebSocketConnection } from '../network/webSocket.types';
import { createCancelledError } from './cancellation';
import { TvError, wrapTransportError } from './tvError';
import { verifyCertificate } from './tvIdentity';
import type { TvContext } from './tvProtocol.types';
import { CONNECT_TIMEOUT_MS, REPLY_TIMEOUT_MS } from './tvTimeouts';

export interface TvSocketTarget {
  port: number;
  path: string;
  usesTls: boolean;
  /** Checked before anything is written. Null accepts any certificate. */
  expectedFingerprint: string | null;
}

export interface TvWebSocket {
  socket: WebSocketConnection;
  /** Null without TLS. */
  certFingerprint: string | null;
}

async function connectToTv(
  { platform, endpoint }: TvContext,
  { port, usesTls }: TvSocketTarget,
): Promise<{ socket: ByteSocket; certFingerprint: string | null }> {
  const options = { host: endpoint.ip, port, timeoutMs: CONNECT_TIMEOUT_MS };
  try {
    if (!usesTls)
      return { socket: await platform.sockets.connectTcp(options), certFingerprint: null };
    const { socket, peerPublicKey } = await platform.sockets.connectTls(options);
    return { socket, certFingerprint: computeFingerprint(peerPublicKey) };
  } catch (error) {
    throw wrapTransportError(error, endpoint.ip);
  }
}

export async function openTvWebSocket(
  context: TvContext,
  target: TvSocketTarget,
): Promise<TvWebSocket> {
  if (context.signal.aborted) throw createCancelledError('openTvWebSocket');
  const { socket, certFingerprint } = await connectToTv(context, target);
  const host = `${context.endpoint.ip}:${target.port}`;
  try {
    if (certFingerprint !== null) verifyCertificate(target.expectedFingerprint, certFingerprint);
    const handshake = { host, path: target.path, timeoutMs: CONNECT_TIMEOUT_MS };
    return { socket: await openWebSocket(socket, handshake), certFingerprint };
  } catch (error) {
    socket.close();
    if (error instanceof TvError) throw error;
    // The cause is omitted, because it names the path, which can hold a token.
    throw new TvError('unreachable', `WebSocket handshake failed: host=${host}`);
  }
}

/** Resolves to the body of a plaintext HTTP response, regardless of its status. */
export async function fetchTvDocument(
  sockets: SocketFactory,
  ip: string,
  { port, path }: Pick<TvSocketTarget, 'port' | 'path'>,
): Promise<string> {
  try {
    const socket = await sockets.connectTcp({ host: ip, port, timeoutMs: CONNECT_TIMEOUT_MS });
    const connection = new HttpConnection(socket, `${ip}:${port}`);
    const { body } = await connection
      .sendRequest({ method: 'GET', path, timeoutMs: REPLY_TIMEOUT_MS })
      .finally(() => connection.close());
    return new TextDecoder().decode(body);
  } catch (error) {
    throw wrapTransportError(error, ip);
  }
}
