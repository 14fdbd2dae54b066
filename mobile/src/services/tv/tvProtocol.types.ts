import type {
  TvClientOptions,
  TvEndpoint,
  TvEndpointChanges,
  TvFeatures,
  TvIdentity,
  TvKey,
  TvPairingOptions,
  TvPlatform,
  TvReadings,
  VolumeDirection,
} from './tv.types';

export interface TvContext extends Pick<TvClientOptions, 'getAdapterBox'> {
  platform: TvPlatform;
  endpoint: TvEndpoint;
  /** Aborting closes every socket and timer that was opened with this context. */
  signal: AbortSignal;
}

export interface TvSessionListener {
  onReadings: (readings: Partial<TvReadings>) => void;
  onClose: (error: unknown) => void;
}

/** One authenticated connection. Each method resolves once its command is sent. */
export interface TvSession {
  endpointChanges: TvEndpointChanges;
  /** Resolves to false when no command applies in the TV's current power state. */
  setPower: (isOn: boolean) => Promise<boolean>;
  stepVolume: (direction: VolumeDirection) => Promise<unknown>;
  setMute: (isMuted: boolean) => Promise<unknown>;
  pressKey: (key: TvKey) => Promise<void>;
  setInput?: (inputId: string) => Promise<unknown>;
  launchApp?: (appId: string) => Promise<unknown>;
  sendText?: (text: string) => Promise<unknown>;
}

/** The part of a `TvClient` that differs by `TvKind`. */
export interface TvProtocol {
  features: TvFeatures;
  /** Rejects unless a TV of this kind responds. It sends no key, and nothing appears on the TV. */
  probeTv: (context: TvContext) => Promise<Partial<TvIdentity>>;
  pairTv: (context: TvContext, onStep: TvPairingOptions['onStep']) => Promise<TvEndpointChanges>;
  openSession: (context: TvContext, listener: TvSessionListener) => Promise<TvSession>;
}
