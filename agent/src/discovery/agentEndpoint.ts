import { isIPv4, type AddressInfo } from 'node:net';
import {
  AGENT_SERVICE_TYPE,
  DEFAULT_AGENT_PORT,
  PROTOCOL_VERSION,
  type QrPayload,
} from '@armrest/shared';
import type { LinuxHost, ServiceAdvertisement } from '../host/linuxHost.types';
import { LOOPBACK_IP } from '../http/peerAddress';
import { listLanAddresses } from '../host/lanAddresses';

export const WILDCARD_IP = '0.0.0.0';

const MAX_DNS_LABEL_LENGTH = 63;
const FINGERPRINT_PREFIX_LENGTH = 6;

/** Where the agent listens, and the fingerprint of the key that it presents there. */
export interface AgentEndpoint extends Pick<AddressInfo, 'address' | 'port'> {
  fingerprint: string;
}

/** The fingerprint's first digits distinguish two boxes that have the same hostname. */
export function buildServiceName(hostname: string, fingerprint: string): string {
  const suffix = `-${fingerprint.slice(0, FINGERPRINT_PREFIX_LENGTH)}`;
  return hostname.slice(0, MAX_DNS_LABEL_LENGTH - suffix.length) + suffix;
}

export function buildAdvertisement(
  { hostname }: LinuxHost,
  { address, port, fingerprint }: AgentEndpoint,
): ServiceAdvertisement {
  return {
    name: buildServiceName(hostname, fingerprint),
    type: AGENT_SERVICE_TYPE,
    port,
    txt: { v: String(PROTOCOL_VERSION), fp: fingerprint, host: `${hostname}.local` },
    boundAddress: selectBoundIp(address),
  };
}

export function buildQrPayload(host: LinuxHost, endpoint: AgentEndpoint, pin: string): QrPayload {
  return {
    v: PROTOCOL_VERSION,
    host: `${host.hostname}.local`,
    ip: selectBoundIp(endpoint.address) ?? listLanAddresses(host)[0]?.address ?? LOOPBACK_IP,
    port: endpoint.port,
    fp: endpoint.fingerprint,
    code: pin,
  };
}

/** The address as the user types it into the app. */
export function formatTypedAddress({ ip, port }: QrPayload): string {
  return port === DEFAULT_AGENT_PORT ? ip : `${ip}:${port}`;
}

/** Returns undefined unless the agent listens on a single IPv4 address. */
function selectBoundIp(address: string): string | undefined {
  return isIPv4(address) && address !== WILDCARD_IP ? address : undefined;
}
