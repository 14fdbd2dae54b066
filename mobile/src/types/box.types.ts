export const MAX_BOX_NAME_LENGTH = 40;

export type BoxStatus = 'online' | 'unreachable' | 'revoked';

/** The saved profile of a box. Its live status and readings are in the telemetry store. */
export interface Box {
  id: string;
  name: string;
  /** Such as `bazzite.local`. */
  hostname: string;
  /** The mDNS instance name. */
  serviceName: string;
  lastIp: string;
  port: number;
  certFingerprint: string;
  /** The keychain key of the bearer token. */
  tokenRef: string;
  agentVersion: string;
  capabilities: string[];
  macAddresses: string[];
  createdAt: string;
}

/** The result of a successful pairing. */
export interface PairedAgent extends Omit<Box, 'id' | 'name' | 'tokenRef' | 'createdAt'> {
  token: string;
}
