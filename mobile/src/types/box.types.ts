import type { ShutdownActionId } from '@armrest/shared';

/** The box does not respond, for a known reason. */
export type ShutdownStatus = 'asleep' | 'off' | 'restarting';

/**
 * - `connecting`: polling has no recent result, as after a start or a long time in the background.
 * - `agent_error`: the agent responds, but with an error in place of its telemetry.
 * - `key_changed`: an agent with an unknown key responds at the box's address.
 */
export type BoxStatus =
  | 'connecting'
  | 'online'
  | 'agent_error'
  | 'unreachable'
  | 'key_changed'
  | 'revoked'
  | ShutdownStatus;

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

/** The fields of a box that come from its agent. */
export type AgentProfile = Omit<Box, 'id' | 'name' | 'tokenRef' | 'createdAt'>;

/** The result of a successful pairing. */
export interface PairedAgent extends AgentProfile {
  token: string;
}

/** The known reason why a box is leaving the network, or has left it. */
export interface Shutdown {
  actionId: ShutdownActionId;
  /** By the phone's clock. */
  startedAtMs: number;
  /** Set after a timer that waited for downloads, where `startedAtMs` is only a lower bound. */
  isStartUnknown?: boolean;
  /** True once a poll has found the box unreachable, or would have. */
  isComplete: boolean;
}

/** The sleep timer that the box last reported. */
export interface ExpectedSleep {
  /** By the phone's clock. */
  earliestAtMs: number;
  /** False when a download or a game can postpone the timer. */
  isExact: boolean;
}

/** The part of a box's live status that outlasts a restart of the app. */
export interface BoxPresence {
  isRevoked: boolean;
  lastSeenAt: string | null;
  shutdown?: Shutdown | null;
  expectedSleep?: ExpectedSleep | null;
}
