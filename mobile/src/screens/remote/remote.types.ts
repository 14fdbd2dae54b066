import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import type { TvKey, VolumeDirection } from '../../services/tv/tv.types';

export type RingDirection = 'up' | 'down' | 'left' | 'right';
export type RingKey = RingDirection | 'ok';

export interface RemoteKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The ring and the row of keys below it. */
export interface Keypad {
  isDisabled: boolean;
  onRingKey: (key: RingKey) => void;
  keys: RemoteKey[];
  /** Replaces `keys` while the extras are in a sheet. */
  compactKeys?: RemoteKey[];
}

/** The rocker and the Mute key. */
export interface VolumeControl {
  device: 'box' | 'tv';
  /** Null when the device reports none. */
  level: number | null;
  isMuted: boolean;
  isDisabled: boolean;
  onStep: (direction: VolumeDirection) => void;
  onToggleMute: () => void;
}

/** What Remote shows for one device. */
export interface DeviceControls {
  keypad: Keypad;
  volume: VolumeControl;
  /** Why the device cannot be controlled, or null. */
  notice: ReactNode;
  /** The controls above the ring. They move into a sheet when there is no room for them. */
  extras: ReactNode;
  extrasLabel: string;
  extrasIcon: IconName;
}

export interface BoxControls extends DeviceControls {
  id: string;
  isAvailable: boolean;
}

export interface TvKeyProps {
  supportedKeys: readonly TvKey[];
  isDisabled: boolean;
  onKeyPress: (key: TvKey) => void;
}
