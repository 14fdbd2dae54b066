import { FULL_KEYBOARD_FEATURE, PAD_MODE_FEATURE, type ChannelErrorEvent } from '@armrest/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AgentError } from '../agent/agentError';

/**
 * Input is sent only while `connected`. In `unavailable` the agent responds but cannot create its
 * devices; `armrest-agent setup` grants the access.
 */
type ChannelState = 'closed' | 'connecting' | 'connected' | 'reconnecting' | 'unavailable';

export interface ChannelStatus {
  state: ChannelState;
  playerNumber: number | null;
  /** The optional parts of the protocol that the agent announced at the latest connection. */
  features: string[];
  /** The round-trip times of the latest pings, oldest first. */
  latencyHistoryMs: number[];
  /** The connections that were opened to replace another. */
  reconnectCount: number;
  /** True from a failure until the agent responds again or the user resets the channel. */
  isRetrying: boolean;
  /** Why the channel last failed. It remains after a recovery. */
  lastError: AgentError | null;
  /** The agent's latest error event for an input, such as untypable characters. */
  inputError: ChannelErrorEvent | null;
}

export type ChannelStatusStore = StoreApi<ChannelStatus>;

export function createChannelStatusStore(): ChannelStatusStore {
  return createStore<ChannelStatus>(() => ({
    state: 'closed',
    playerNumber: null,
    features: [],
    latencyHistoryMs: [],
    reconnectCount: 0,
    isRetrying: false,
    lastError: null,
    inputError: null,
  }));
}

/** Why the channel accepts no input. Also null while it connects or reopens after a session change. */
export function getChannelFault({
  state,
  isRetrying,
  lastError,
}: ChannelStatus): 'noAccess' | 'playerLimit' | 'noResponse' | null {
  if (state === 'unavailable') return 'noAccess';
  if (!isRetrying) return null;
  return lastError?.errorCode === 'rate_limited' ? 'playerLimit' : 'noResponse';
}

export function hasFullKeyboard({ features }: ChannelStatus): boolean {
  return features.includes(FULL_KEYBOARD_FEATURE);
}

/** An agent without this feature always plugs in the pad, and sends no rumble. */
export function hasPadMode({ features }: ChannelStatus): boolean {
  return features.includes(PAD_MODE_FEATURE);
}
