import { sha1 } from '@noble/hashes/legacy.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import type { ByteSocket } from '../../platform/network.types';
import type { HttpResponse } from './http.types';
import { HttpConnection } from './httpConnection';
import { STATUS_SWITCHING_PROTOCOLS } from './httpResponseParser';
import type { WebSocketConnection, WebSocketHandshake } from './webSocket.types';
import { WebSocketClient } from './webSocketClient';

// RFC 6455, section 4.1.
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const HANDSHAKE_KEY_BYTES = 16;

/** The response to the handshake is not a valid upgrade. */
export class WebSocketUpgradeError extends Error {
  override readonly name = 'WebSocketUpgradeError';

  constructor(readonly response: HttpResponse) {
    super(`WebSocket upgrade was not accepted: statusCode=${response.statusCode}`);
  }
}

function isUpgradeAccepted({ statusCode, headers }: HttpResponse, handshakeKey: string): boolean {
  const acceptDigest = sha1(utf8ToBytes(handshakeKey + ACCEPT_GUID));
  return (
    statusCode === STATUS_SWITCHING_PROTOCOLS &&
    headers.upgrade?.toLowerCase() === 'websocket' &&
    headers['sec-websocket-accept'] === Buffer.from(acceptDigest).toString('base64')
  );
}

/**
 * Upgrades `socket`, and closes it when the handshake fails. The request has no `Origin` header,
 * because LG webOS closes a connection whose origin it does not know.
 */
export async function openWebSocket(
  socket: ByteSocket,
  { host, path, headers, timeoutMs }: WebSocketHandshake,
): Promise<WebSocketConnection> {
  const connection = new HttpConnection(socket, host);
  try {
    const handshakeKey = Buffer.from(randomBytes(HANDSHAKE_KEY_BYTES)).toString('base64');
    const response = await connection.sendRequest({
      method: 'GET',
      path,
      headers: {
        ...headers,
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Key': handshakeKey,
        'Sec-WebSocket-Version': '13',
      },
      timeoutMs,
    });
    if (!isUpgradeAccepted(response, handshakeKey)) throw new WebSocketUpgradeError(response);
    return new WebSocketClient(connection.getUpgradedSocket());
  } catch (error) {
    connection.close();
    throw error;
  }
}
