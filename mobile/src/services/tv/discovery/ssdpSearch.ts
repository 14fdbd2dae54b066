import type { SocketFactory } from '../../../platform/network.types';
import type { PlatformServices } from '../../../platform/platform.types';
import { HttpConnection } from '../../network/httpConnection';
import { watchAbort } from '../cancellation';
import { CONNECT_TIMEOUT_MS, REPLY_TIMEOUT_MS } from '../tvTimeouts';
import {
  parseFriendlyName,
  parseSearchResponse,
  SEARCH_REQUEST,
  SSDP_ADDRESS,
  SSDP_PORT,
  type DescriptionLocation,
} from './ssdpMessages';

/** Multicast is lossy on Wi-Fi, and a TV can be turned on during the search. */
const SEARCH_INTERVAL_MS = 3000;
/** Bounds the connections that a flood of responses can cause. */
const MAX_RESPONDER_COUNT = 32;

async function fetchFriendlyName(
  sockets: SocketFactory,
  ip: string,
  { port, path }: DescriptionLocation,
): Promise<string | null> {
  const socket = await sockets.connectTcp({ host: ip, port, timeoutMs: CONNECT_TIMEOUT_MS });
  const connection = new HttpConnection(socket, `${ip}:${port}`);
  const { body } = await connection
    .sendRequest({ method: 'GET', path, timeoutMs: REPLY_TIMEOUT_MS })
    .finally(() => connection.close());
  return parseFriendlyName(new TextDecoder().decode(body));
}

/** Reports each webOS TV once, until `signal` aborts. Rejects when the search cannot be sent. */
export async function searchWebOsTvs(
  platform: Pick<PlatformServices, 'sockets' | 'openUdpSocket'>,
  signal: AbortSignal,
  onFound: (ip: string, name: string | null) => void,
): Promise<void> {
  const responderIps = new Set<string>();

  async function handleResponse(bytes: Uint8Array, ip: string): Promise<void> {
    if (responderIps.has(ip) || responderIps.size >= MAX_RESPONDER_COUNT) return;
    const response = parseSearchResponse(bytes, ip);
    if (!response) return;
    responderIps.add(ip);
    // A TV without a readable description can still be paired.
    const name = response.location
      ? await fetchFriendlyName(platform.sockets, ip, response.location).catch(() => null)
      : null;
    if (!signal.aborted) onFound(ip, name);
  }

  const socket = await platform.openUdpSocket((bytes, ip) => void handleResponse(bytes, ip));
  let searchTimer: ReturnType<typeof setInterval> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      const sendSearch = () => {
        socket.sendDatagram(SEARCH_REQUEST, SSDP_ADDRESS, SSDP_PORT).catch(reject);
      };
      watchAbort(signal, resolve);
      searchTimer = setInterval(sendSearch, SEARCH_INTERVAL_MS);
      sendSearch();
    });
  } finally {
    clearInterval(searchTimer);
    socket.close();
  }
}
