import type { PlatformServices } from '../../platform/platform.types';
import type { AgentClient } from '../agent/agentClient.types';
import type { WakeSender } from '../wake/wake.service';
import type { TvError } from './tvError';

/** The kinds that the phone reaches by itself, at an IP address. */
export const NETWORK_TV_KINDS = ['webos', 'googletv', 'tizen'] as const;
export const TV_KINDS = [...NETWORK_TV_KINDS, 'cec'] as const;
export type NetworkTvKind = (typeof NETWORK_TV_KINDS)[number];
export type TvKind = (typeof TV_KINDS)[number];

/** What a `TvClient` needs to reach a TV. */
export interface TvEndpoint {
  kind: TvKind;
  /** Empty for a TV with an `adapterBoxId`. */
  ip: string;
  /** The box whose HDMI-CEC adapter reaches the TV. The TV is deleted with that box. */
  adapterBoxId: string | null;
  /** The identifier that the TV announces, in lowercase. Null until it has been read. */
  deviceId: string | null;
  /** Of the public key in the TV's certificate. Null until the first TLS session. */
  certFingerprint: string | null;
  /** True once the TV has rejected the client key. Each further attempt would prompt on the TV. */
  isKeyRevoked: boolean;
  /**
   * The keychain key of this TV's client key; delete it with the TV. It stays empty for Google TV,
   * because all Google TVs share the phone's client identity.
   */
  clientKeyRef: string;
  /** The targets of Wake-on-LAN. */
  macAddresses: string[];
  /** True once the TV has accepted the phone over TLS. Its key is then never sent in plaintext. */
  requiresTls: boolean;
}

export type TvIdentity = Pick<TvEndpoint, 'deviceId' | 'certFingerprint'>;

export interface TvLink {
  linkedBoxId: string | null;
  /** The `TvInput.id` that the linked box is connected to. */
  linkedInputId: string | null;
}

/** The saved profile of a TV. */
export interface Tv extends TvEndpoint, TvLink {
  id: string;
  name: string;
}

/** A discovered or typed TV that is about to be paired. */
export interface TvPairingTarget extends Pick<TvEndpoint, 'kind' | 'ip'> {
  name: string | null;
  /** Where discovery reports it. */
  deviceId?: string | null;
}

/** The fields of a `TvEndpoint` that are learned from the TV. */
export type TvEndpointChanges = Partial<Omit<TvEndpoint, 'kind' | 'adapterBoxId' | 'clientKeyRef'>>;

export interface TvInput {
  /** Such as `HDMI_2`. */
  id: string;
  label: string;
}

export interface TvApp {
  id: string;
  name: string;
}

/** What a TV can do besides power, volume and mute. Its apps are in `TvReadings.apps`. */
export interface TvFeatures {
  keys: readonly TvKey[];
  canSelectInput: boolean;
  reportsInput: boolean;
  canSendText: boolean;
}

/** Holds only what the TV has reported. */
export interface TvReadings {
  power: 'on' | 'off' | 'unknown';
  /** LG's Screen Off mode, in which the TV is on and takes keys but shows no picture. */
  isScreenOff: boolean;
  /** Null when a soundbar or receiver owns the volume. */
  volume: number | null;
  isMuted: boolean | null;
  /** Google TV lists no inputs, so it gets the four that have a key code. */
  inputs: TvInput[];
  /** Null when the TV shows one of its own apps, or when `isInputKnown` is false. */
  currentInputId: string | null;
  /** False for a TV that does not report its input. */
  isInputKnown: boolean;
  /** Empty for a TV that does not list its apps. */
  apps: TvApp[];
}

/** The TV's address responds, but gives this phone no session. */
export const TV_ACCESS_ERROR_CODES = [
  'pairing_required',
  'other_device',
  'certificate_changed',
  'unverified',
  'refused',
] as const;

export interface TvState extends TvReadings {
  /** It stays `unreachable` during the reconnection attempts that follow a failure. */
  connection:
    'closed' | 'connecting' | 'connected' | 'unreachable' | (typeof TV_ACCESS_ERROR_CODES)[number];
  /** Null unless `connection` is one of `TV_ACCESS_ERROR_CODES`. */
  accessError: TvError | null;
}

/** `confirmed`: the TV reported the requested state. `sent`: the effect is unknown. */
export type TvCommandResult = 'confirmed' | 'sent';

export type TvDigit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

export type TvKey =
  | 'up'
  | 'down'
  | 'left'
  | 'right'
  | 'ok'
  | 'back'
  | 'home'
  | 'play'
  | 'pause'
  | 'rewind'
  | 'fastForward'
  | 'channelUp'
  | 'channelDown'
  | `digit${TvDigit}`
  | 'info'
  | 'settings'
  /** Opens the TV's own list of inputs. */
  | 'source';

export type VolumeDirection = 'up' | 'down';

export type OtherTvChoice = 'keepBoth' | 'replace';

export type TvPairingStep =
  | { name: 'connecting' }
  /**
   * The TV that was chosen for Pair again is not recognized as `savedName`. `canReplace` is false
   * when it is another saved TV.
   */
  | {
      name: 'confirming_other_tv';
      savedName: string;
      canReplace: boolean;
      submitChoice: (choice: OtherTvChoice) => void;
    }
  /** The LG or Samsung TV shows its prompt. */
  | { name: 'awaiting_acceptance' }
  /**
   * The Google TV shows its code. `submitCode` throws `malformed_code` or `wrong_code` for a typing
   * error; the pairing then stays open, and `submitCode` can be called again.
   */
  | { name: 'awaiting_code'; submitCode: (code: string) => void };

export interface TvPairingOptions {
  onStep: (step: TvPairingStep) => void;
  /** Awaited once the TV has identified itself, before anything appears on it. */
  confirmTv?: (endpoint: TvEndpoint) => Promise<void>;
  signal?: AbortSignal;
}

export type TvPlatform = Pick<
  PlatformServices,
  'sockets' | 'openUdpSocket' | 'mdns' | 'keychain' | 'generateRsaPrivateKey' | 'deviceName'
>;

/** The box that an endpoint's `adapterBoxId` names. */
export interface TvAdapterBox {
  client: AgentClient;
  wakeBox: (signal: AbortSignal) => Promise<void>;
}

export interface TvClientOptions {
  platform: TvPlatform;
  endpoint: TvEndpoint;
  /** Required for an endpoint with an `adapterBoxId`. */
  getAdapterBox?: (boxId: string) => TvAdapterBox;
  /** Sends Wake-on-LAN by every available route. It is called each second until the TV responds. */
  sendWakePackets: WakeSender;
  /** Receives the values to save when a connection finds that they have changed. */
  onEndpointChange?: (changes: TvEndpointChanges) => void;
}

/** Every rejection that the TV or the network causes is a `TvError`. */
export interface TvClient {
  /** A command outside these rejects with `unsupported`. */
  features: TvFeatures;
  /** Returns the same object until the state changes. */
  getState: () => TvState;
  subscribe: (onChange: (state: TvState) => void) => () => void;
  /** Stores the key in the keychain, and resolves to the endpoint to save. */
  pairTv: (options: TvPairingOptions) => Promise<TvEndpoint>;
  /**
   * Connects now, then reconnects with backoff until `close`. Resolves to the state after the
   * attempt, or at once when already connected. Never rejects.
   */
  connect: () => Promise<TvState>;
  /** `connect` can be called again afterwards. */
  close: () => void;
  /**
   * Turning on also connects and wakes the TV, and resolves only when the TV reports on. Turning off
   * rejects when the TV keeps reporting on.
   */
  setPower: (isOn: boolean, signal?: AbortSignal) => Promise<TvCommandResult>;
  /** Like a direction key, a step is dropped while three earlier ones are still being sent. */
  stepVolume: (direction: VolumeDirection) => Promise<TvCommandResult>;
  setMute: (isMuted: boolean) => Promise<TvCommandResult>;
  setInput: (inputId: string) => Promise<TvCommandResult>;
  /** No network protocol acknowledges a key. */
  pressKey: (key: TvKey) => Promise<void>;
  launchApp: (appId: string) => Promise<void>;
  /** Replaces the text of the field that has the focus on the TV, and submits it. */
  sendText: (text: string) => Promise<void>;
}
