import http from 'node:http';
import type { SimulatedNetwork } from '../../network/simulatedNetwork';

export const DESCRIPTION_PORT = 1871;
const SSDP_PORT = 1900;
const SERVICE_TYPE = 'urn:lge-com:service:webos-second-screen:1';
const UNIQUE_DEVICE_NAME = 'uuid:6f3b0c52-7d1e-4a89-b0c4-2e5a91d7f014';

export function createDescriptionServer(friendlyName: string): http.Server {
  return http.createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/xml; charset="utf-8"');
    response.end(`<?xml version="1.0" encoding="UTF-8"?>
<root xmlns="urn:schemas-upnp-org:device-1-0">
  <device>
    <friendlyName>${friendlyName}</friendlyName>
    <UDN>${UNIQUE_DEVICE_NAME}</UDN>
  </device>
</root>`);
  });
}

/** Returns the function that unregisters. */
export function registerSsdpResponder(network: SimulatedNetwork, ip: string): () => void {
  const requiredLines = ['M-SEARCH * HTTP/1.1', 'MAN: "ssdp:discover"', `ST: ${SERVICE_TYPE}`];
  const responseLines = [
    'HTTP/1.1 200 OK',
    'CACHE-CONTROL: max-age=1800',
    'EXT:',
    `Location: http://${ip}:${DESCRIPTION_PORT}/`,
    `ST: ${SERVICE_TYPE}`,
    `USN: ${UNIQUE_DEVICE_NAME}::${SERVICE_TYPE}`,
  ];
  return network.registerUdpPort(ip, SSDP_PORT, (bytes, sendReply) => {
    const request = Buffer.from(bytes).toString();
    const isSearch = requiredLines.every((line) => request.includes(`${line}\r\n`));
    if (!isSearch || !request.endsWith('\r\n\r\n')) return;
    sendReply(Buffer.from(`${responseLines.join('\r\n')}\r\n\r\n`));
  });
}
