import { utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeXML } from 'entities/decode';
import { isValidPort } from '../../network/hostAddress';

export const SSDP_ADDRESS = '239.255.255.250';
export const SSDP_PORT = 1900;
const WEBOS_SEARCH_TARGET = 'urn:lge-com:service:webos-second-screen:1';
const DEFAULT_HTTP_PORT = '80';
const HTTP_URL_PATTERN = /^http:\/\/([\d.]+)(?::(\d+))?(\/[!-~]*)?$/i;

export const SEARCH_REQUEST = utf8ToBytes(
  [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${SSDP_ADDRESS}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    `ST: ${WEBOS_SEARCH_TARGET}`,
    '\r\n',
  ].join('\r\n'),
);

export interface DescriptionLocation {
  port: number;
  path: string;
}

function findHeader(responseText: string, headerName: 'ST' | 'LOCATION'): string | undefined {
  return new RegExp(`^${headerName}:(.*)$`, 'im').exec(responseText)?.[1]?.trim();
}

function parseLocation(url: string, senderIp: string): DescriptionLocation | null {
  const [, host, portText = DEFAULT_HTTP_PORT, path = '/'] = HTTP_URL_PATTERN.exec(url) ?? [];
  return host === senderIp && isValidPort(portText) ? { port: Number(portText), path } : null;
}

/**
 * Returns null unless `bytes` is a webOS TV's response. `location` is null unless it is on
 * `senderIp`, so that a datagram cannot direct the phone to another host.
 */
export function parseSearchResponse(
  bytes: Uint8Array,
  senderIp: string,
): { location: DescriptionLocation | null } | null {
  const text = new TextDecoder().decode(bytes);
  if (!text.startsWith('HTTP/1.1 200')) return null;
  if (findHeader(text, 'ST') !== WEBOS_SEARCH_TARGET) return null;
  return { location: parseLocation(findHeader(text, 'LOCATION') ?? '', senderIp) };
}

export function parseFriendlyName(descriptionXml: string): string | null {
  const escapedName = /<friendlyName>([^<]*)<\/friendlyName>/.exec(descriptionXml)?.[1];
  return decodeXML(escapedName ?? '').trim() || null;
}
