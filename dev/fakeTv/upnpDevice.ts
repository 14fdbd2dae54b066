import http from 'node:http';
import type { SimulatedNetwork } from '../network/simulatedNetwork';

export const DESCRIPTION_PORT = 1871;
const SSDP_PORT = 1900;
export const DIAL_SERVICE_TYPE = 'urn:dial-multiscreen-org:service:dial:1';

export function createDescriptionServer(friendlyName: string): http.Server {
  return http.createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/xml; charset="utf-8"');
    response.end(`<?xml version="1.0" encoding="UTF-8"?>
<root xmlns="urn:schemas-upnp-org:device-1-0">
  <device>
    <friendlyName>${friendlyName}</friendlyName>
  </device>
</root>`);
  });
}

/** Returns the function that unregisters. `listExtraHeaders` is called for each response. */
export function registerSsdpResponder(
  network: SimulatedNetwork,
  { ip, deviceId }: { ip: string; deviceId: string },
  serviceType: string,
  listExtraHeaders: () => string[] = () => [],
): () => void {
  const requiredLines = ['M-SEARCH * HTTP/1.1', 'MAN: "ssdp:discover"', `ST: ${serviceType}`];
  const responseLines = [
    'HTTP/1.1 200 OK',
    'CACHE-CONTROL: max-age=1800',
    'EXT:',
    `Location: http://${ip}:${DESCRIPTION_PORT}/`,
    `ST: ${serviceType}`,
    `USN: uuid:${deviceId}::${serviceType}`,
  ];
  return network.registerUdpPort(ip, SSDP_PORT, (bytes, sendReply) => {
    const request = Buffer.from(bytes).toString();
    const isSearch = requiredLines.every((line) => request.includes(`${line}\r\n`));
    if (!isSearch || !request.endsWith('\r\n\r\n')) return;
    sendReply(Buffer.from([...responseLines, ...listExtraHeaders(), '\r\n'].join('\r\n')));
  });
}
