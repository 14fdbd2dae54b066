import { IPv4, IPv6 } from 'ipaddr.js';
import { normalizeTypedText } from '../../utils/typedText';

const HOME_NETWORK_RANGES = ['private', 'linkLocal', 'loopback'];
const MDNS_SUFFIX = '.local';
const MAX_PORT = 65_535;
const HOSTNAME_LABEL_PATTERN = /^\w[\w-]{0,62}$/;
// What the period key types on decimal-comma, Arabic and CJK keyboards.
const PERIOD_VARIANTS = /[,\u066b\u3002]/g;

/** `port` is null when the text names none. */
type HostAddress =
  | { kind: 'ip'; ip: string; port: number | null }
  | { kind: 'hostname'; hostname: string; port: number | null };

export type HostAddressErrorReason =
  | 'empty'
  | 'invalid_address'
  | 'invalid_port'
  | 'unsupported_ipv6'
  /** A name such as `bazzite.lan`: the app resolves names only through mDNS. */
  | 'unsupported_domain'
  | 'not_home_network';

type HostAddressResult =
  { isValid: true; address: HostAddress } | { isValid: false; reason: HostAddressErrorReason };

/** `ip` is a valid IPv4 address. */
export function isHomeNetworkIp(ip: string): boolean {
  return HOME_NETWORK_RANGES.includes(IPv4.parse(ip).range());
}

/** Returns `bazzite.local` for `Bazzite` and for `Bazzite.local`. */
export function formatMdnsHostname(hostname: string): string {
  const lowercaseName = hostname.toLowerCase();
  return lowercaseName.endsWith(MDNS_SUFFIX) ? lowercaseName : lowercaseName + MDNS_SUFFIX;
}

export function isValidPort(portText: string): boolean {
  return /^\d+$/.test(portText) && Number(portText) >= 1 && Number(portText) <= MAX_PORT;
}

function parseIp(host: string, port: number | null): HostAddressResult {
  // Some devices display 192.168.001.010, which an IP parser would read as octal.
  const ip = host.replace(/\b0+(?=\d)/g, '');
  if (!IPv4.isValidFourPartDecimal(ip)) return { isValid: false, reason: 'invalid_address' };
  if (!isHomeNetworkIp(ip)) return { isValid: false, reason: 'not_home_network' };
  return { isValid: true, address: { kind: 'ip', ip, port } };
}

function parseHostname(host: string, port: number | null): HostAddressResult {
  const labels = host.split('.');
  if (!labels.every((label) => HOSTNAME_LABEL_PATTERN.test(label))) {
    return { isValid: false, reason: 'invalid_address' };
  }
  if (labels.length > 1 && !host.endsWith(MDNS_SUFFIX)) {
    return { isValid: false, reason: 'unsupported_domain' };
  }
  return { isValid: true, address: { kind: 'hostname', hostname: formatMdnsHostname(host), port } };
}

/** Parses a typed or pasted IPv4 address, hostname or URL. A hostname becomes its `.local` form. */
export function parseHostAddress(text: string): HostAddressResult {
  const normalizedText = normalizeTypedText(text).toLowerCase().replace(PERIOD_VARIANTS, '.');
  if (normalizedText === '') return { isValid: false, reason: 'empty' };

  const [authority = ''] = normalizedText.replace(/^[a-z]+:\/\//, '').split(/[/?#]/);
  if (authority.startsWith('[') || IPv6.isValid(authority)) {
    return { isValid: false, reason: 'unsupported_ipv6' };
  }

  const [hostText = '', portText, ...extraParts] = authority.split(':');
  if (extraParts.length > 0) return { isValid: false, reason: 'invalid_address' };
  if (portText !== undefined && !isValidPort(portText)) {
    return { isValid: false, reason: 'invalid_port' };
  }

  const host = hostText.replace(/\.$/, '');
  const port = portText === undefined ? null : Number(portText);
  return /^[\d.]+$/.test(host) ? parseIp(host, port) : parseHostname(host, port);
}
