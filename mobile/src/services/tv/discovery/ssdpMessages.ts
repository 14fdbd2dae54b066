import { utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeXML } from 'entities/decode';
import { isValidPort } from '../../network/hostAddress';
import type { NetworkTvKind } from '../tv.types';
import { assignedMacAddressSchema } from '../tvAddresses';

export const SSDP_ADDRESS = '239.255.255.250';
export const SSDP_PORT = 1900;
const DEFAULT_HTTP_PORT = '80';
const HTTP_URL_PATTERN = /^http:\/\/([\d.]+)(?::(\d+))?(\/[!-~]*)?$/i;

export const SSDP_SERVICES = [
  { kind: 'webos', searchTarget: 'urn:lge-com:service:webos-second-screen:1' },
  { kind: 'tizen', searchTarget: 'urn:samsung.com:device:RemoteControlReceiver:1' },
] as const;

export function buildSearchRequest(searchTarget: string): Uint8Array {
  const lines = [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${SSDP_ADDRESS}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    `ST: ${searchTarget}`,
    '\r\n',
  ];
  return utf8ToBytes(lines.join('\r\n'));
}

interface DescriptionLocation {
  port: number;
  path: string;
}

function findHeader(
  responseText: string,
  headerName: 'ST' | 'LOCATION' | 'WAKEUP',
): string | undefined {
  return new RegExp(`^${headerName}:(.*)$`, 'im').exec(responseText)?.[1]?.trim();
}

function parseLocation(url: string, senderIp: string): DescriptionLocation | null {
  const [, host, portText = DEFAULT_HTTP_PORT, path = '/'] = HTTP_URL_PATTERN.exec(url) ?? [];
  return host === senderIp && isValidPort(portText) ? { port: Number(portText), path } : null;
}

/**
 * Returns null unless `bytes` is a supported TV's response. `location` is null unless it is on
 * `senderIp`, so that a datagram cannot direct the phone to another host.
 */
export function parseSearchResponse(
  bytes: Uint8Array,
  senderIp: string,
): { kind: NetworkTvKind; location: DescriptionLocation | null } | null {
  const text = new TextDecoder().decode(bytes);
  if (!text.startsWith('HTTP/1.1 200')) return null;
  const service = SSDP_SERVICES.find(({ searchTarget }) => searchTarget === findHeader(text, 'ST'));
  if (!service) return null;
  return {
    kind: service.kind,
    location: parseLocation(findHeader(text, 'LOCATION') ?? '', senderIp),
  };
}

/** Reads a header such as `WAKEUP: MAC=02:00:00:00:15:09;Timeout=10`. */
export function parseWakeAddress(bytes: Uint8Array): string | null {
  const header = findHeader(new TextDecoder().decode(bytes), 'WAKEUP') ?? '';
  return assignedMacAddressSchema.safeParse(/MAC=([^;,]+)/i.exec(header)?.[1]).data ?? null;
}

export function parseFriendlyName(descriptionXml: string): string | null {
  const escapedName = /<friendlyName>([^<]*)<\/friendlyName>/.exec(descriptionXml)?.[1];
  return decodeXML(escapedName ?? '').trim() || null;
}
