import type { PlatformServices } from '../../../platform/platform.types';
import { watchAbort } from '../cancellation';
import type { TvPairingTarget } from '../tv.types';
import { fetchTvDocument } from '../tvSockets';
import {
  buildSearchRequest,
  parseFriendlyName,
  parseSearchResponse,
  SSDP_ADDRESS,
  SSDP_PORT,
  SSDP_SERVICES,
} from './ssdpMessages';

/** Multicast is lossy on Wi-Fi, and a TV can be turned on during the search. */
const SEARCH_INTERVAL_MS = 3000;
/** Bounds the connections that a flood of responses can cause. */
const MAX_RESPONDER_COUNT = 32;

/** Reports each TV once, until `signal` aborts. Rejects when the search cannot be sent. */
export async function searchSsdpTvs(
  platform: Pick<PlatformServices, 'sockets' | 'openUdpSocket'>,
  signal: AbortSignal,
  onFound: (tv: TvPairingTarget) => void,
): Promise<void> {
  const responderIps = new Set<string>();

  async function handleResponse(bytes: Uint8Array, ip: string): Promise<void> {
    if (responderIps.has(ip) || responderIps.size >= MAX_RESPONDER_COUNT) return;
    const response = parseSearchResponse(bytes, ip);
    if (!response) return;
    responderIps.add(ip);
    // A TV without a readable description can still be paired.
    const name = response.location
      ? await fetchTvDocument(platform.sockets, ip, response.location).then(
          parseFriendlyName,
          () => null,
        )
      : null;
    if (!signal.aborted) onFound({ kind: response.kind, ip, name });
  }

  const socket = await platform.openUdpSocket((bytes, ip) => void handleResponse(bytes, ip));
  let searchTimer: ReturnType<typeof setInterval> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      const sendSearch = () => {
        for (const { searchTarget } of SSDP_SERVICES) {
          socket
            .sendDatagram(buildSearchRequest(searchTarget), SSDP_ADDRESS, SSDP_PORT)
            .catch(reject);
        }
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
