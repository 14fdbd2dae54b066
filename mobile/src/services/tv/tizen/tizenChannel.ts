import { raceWithTimeout, TimeoutError } from '@armrest/shared';
import { Buffer } from 'buffer';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { raceWithAbort, watchAbort } from '../cancellation';
import { TvError, wrapTransportError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { openTvWebSocket, type TvWebSocket } from '../tvSockets';
import { PLAINTEXT_PORT } from './tizenDeviceInfo';
import { parseTizenEvent, type TizenEvent } from './tizenMessages';

const TLS_PORT = 8002;
/** The TV binds its permission to this name, so it is not the phone's, which can change. */
const CLIENT_NAME = Buffer.from('Armrest').toString('base64');

export const REMOTE_CHANNEL_NAME = 'samsung.remote.control';
/** The client key of a TV that accepted the phone without issuing a token. */
export const NO_TOKEN = 'none';

interface ChannelOptions {
  channelName: string;
  token: string;
  /** How long the TV has to accept the connection. */
  timeoutMs: number;
  onEvent?: (event: TizenEvent, socket: WebSocketConnection) => void;
  onClose?: () => void;
}

function openChannelSocket(
  context: TvContext,
  { channelName, token }: ChannelOptions,
): Promise<TvWebSocket> {
  const { requiresTls, certFingerprint } = context.endpoint;
  const tokenParameter =
    requiresTls && token !== NO_TOKEN ? `&token=${encodeURIComponent(token)}` : '';
  return openTvWebSocket(context, {
    port: requiresTls ? TLS_PORT : PLAINTEXT_PORT,
    path: `/api/v2/channels/${channelName}?name=${CLIENT_NAME}${tokenParameter}`,
    usesTls: requiresTls,
    expectedFingerprint: certFingerprint,
  });
}

/**
 * Resolves once the TV accepts the connection. A TV that does not know `token` shows its prompt and
 * sends nothing until that ends, which rejects with `denied` or `timed_out`.
 */
export async function openTizenChannel(
  context: TvContext,
  options: ChannelOptions,
): Promise<TvWebSocket & { newToken: string | null }> {
  const { socket, certFingerprint } = await openChannelSocket(context, options);
  const { ip } = context.endpoint;
  const stopWatchingAbort = watchAbort(context.signal, () => socket.close());
  let isAccepted = false;
  const acceptance = new Promise<string | null>((resolve, reject) => {
    socket.setListener({
      onText(text) {
        const event = parseTizenEvent(text);
        if (event?.type === 'accepted') {
          isAccepted = true;
          resolve(event.token);
        } else if (event && isAccepted) {
          options.onEvent?.(event, socket);
        } else if (event?.type === 'not_accepted') {
          reject(new TvError(event.errorCode, `TV did not accept the connection: ip=${ip}`));
        }
      },
      onClose(error) {
        stopWatchingAbort();
        reject(wrapTransportError(error, ip));
        if (isAccepted) options.onClose?.();
      },
    });
  });
  try {
    const newToken = await raceWithTimeout(
      raceWithAbort(acceptance, context.signal, 'openTizenChannel'),
      options.timeoutMs,
      'Tizen channel',
    );
    return { socket, certFingerprint, newToken };
  } catch (error) {
    stopWatchingAbort();
    socket.close();
    throw error instanceof TimeoutError ? new TvError('timed_out', error.message) : error;
  }
}
