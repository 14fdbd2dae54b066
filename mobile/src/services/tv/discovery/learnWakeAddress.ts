import { raceWithTimeout } from '@armrest/shared';
import { runBestEffort } from '../../../utils/runBestEffort';
import { raceWithAbort } from '../cancellation';
import type { TvContext } from '../tvProtocol.types';
import { REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { buildSearchRequest, parseWakeAddress, SSDP_ADDRESS, SSDP_PORT } from './ssdpMessages';

const DIAL_SEARCH_REQUEST = buildSearchRequest('urn:dial-multiscreen-org:service:dial:1');

/** Rejects unless the device at `endpoint.ip` announces a MAC address within `REPLY_TIMEOUT_MS`. */
export async function queryWakeAddress({ platform, endpoint, signal }: TvContext): Promise<string> {
  let onMacAddress: (macAddress: string) => void;
  const response = new Promise<string>((resolve) => (onMacAddress = resolve));
  const socket = await platform.openUdpSocket((bytes, senderIp) => {
    const macAddress = senderIp === endpoint.ip ? parseWakeAddress(bytes) : null;
    if (macAddress) onMacAddress(macAddress);
  });
  // Some TVs ignore a unicast search, and iOS can refuse a multicast one.
  for (const address of [endpoint.ip, SSDP_ADDRESS]) {
    runBestEffort(socket.sendDatagram(DIAL_SEARCH_REQUEST, address, SSDP_PORT));
  }
  try {
    const search = raceWithAbort(response, signal, 'queryWakeAddress');
    return await raceWithTimeout(search, REPLY_TIMEOUT_MS, 'DIAL search');
  } finally {
    socket.close();
  }
}

/**
 * Asks a network TV without a known MAC address for the one in DIAL's `WAKEUP` header. Only some
 * models send it, so nothing waits for the response.
 */
export function learnWakeAddress(context: TvContext, onFound: (macAddress: string) => void): void {
  const { macAddresses, adapterBoxId } = context.endpoint;
  if (macAddresses.length === 0 && adapterBoxId === null) {
    runBestEffort(queryWakeAddress(context).then(onFound));
  }
}
