import { openWebSocket } from '../../network/webSocket';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { createCancelledError } from '../cancellation';
import { wrapTransportError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { CONNECT_TIMEOUT_MS } from '../tvTimeouts';

const TLS_PORT = 3001;
const PLAINTEXT_PORT = 3000;

/** The certificate is not pinned, because all LG TVs share one. */
export async function openWebOsSocket(
  { platform, endpoint, signal }: TvContext,
  usesTls: boolean,
  path: string,
): Promise<WebSocketConnection> {
  if (signal.aborted) throw createCancelledError();
  const port = usesTls ? TLS_PORT : PLAINTEXT_PORT;
  const options = { host: endpoint.ip, port, timeoutMs: CONNECT_TIMEOUT_MS };
  try {
    const socket = usesTls
      ? (await platform.sockets.connectTls(options)).socket
      : await platform.sockets.connectTcp(options);
    const host = `${endpoint.ip}:${port}`;
    return await openWebSocket(socket, { host, path, timeoutMs: CONNECT_TIMEOUT_MS });
  } catch (error) {
    throw wrapTransportError(error, endpoint.ip);
  }
}

/** Models before 2018 have only the plaintext port, and firmware since 2023 only the TLS port. */
export async function openMainSocket(
  context: TvContext,
): Promise<{ socket: WebSocketConnection; usesTls: boolean }> {
  try {
    return { socket: await openWebOsSocket(context, true, '/'), usesTls: true };
  } catch (error) {
    if (context.endpoint.requiresTls) throw error;
    return { socket: await openWebOsSocket(context, false, '/'), usesTls: false };
  }
}

export async function probeWebOsTv(context: TvContext): Promise<void> {
  const { socket } = await openMainSocket(context);
  socket.close();
}
