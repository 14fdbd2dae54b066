import type { TvReadings } from '../tv.types';
import type { ProtobufFields, ProtobufMessage } from './protobuf';

const REMOTE_FIELD = {
  configure: 1,
  setActive: 2,
  pingRequest: 8,
  pingResponse: 9,
  keyInject: 10,
  start: 40,
  volumeLevel: 50,
};
const CONFIGURE_FIELD = { features: 1, deviceInfo: 2 };
const DEVICE_INFO_FIELD = { unknown1: 3, unknown2: 4, packageName: 5, appVersion: 6 };
const SET_ACTIVE_FIELD = { features: 1 };
const PING_FIELD = { value: 1 };
const KEY_INJECT_FIELD = { keyCode: 1, direction: 2 };
const START_FIELD = { isStarted: 1 };
const VOLUME_FIELD = { maximum: 6, level: 7, isMuted: 8 };

const DIRECTION_SHORT_PRESS = 3;

/** IME (4) is omitted, because it replaces the TV's keyboard with a prompt to use the phone. */
const FEATURE = { ping: 1, key: 2, power: 32, volume: 64, appLink: 512 };
export const REQUESTED_FEATURES =
  FEATURE.ping | FEATURE.key | FEATURE.power | FEATURE.volume | FEATURE.appLink;

/** The protocol is unpublished. TVs are known to accept these values. */
const DEVICE_INFO = {
  [DEVICE_INFO_FIELD.unknown1]: 1,
  [DEVICE_INFO_FIELD.unknown2]: '1',
  [DEVICE_INFO_FIELD.packageName]: 'atvremote',
  [DEVICE_INFO_FIELD.appVersion]: '1.0.0',
};

export type RemoteEvent =
  | { type: 'configure'; features: number }
  | { type: 'set_active' }
  | { type: 'ping'; value: number }
  | { type: 'readings'; readings: Partial<TvReadings> }
  | { type: 'unsupported' };

function parseVolumeLevel(volumeLevel: ProtobufMessage): Partial<TvReadings> {
  // A streaming stick that forwards volume keys over HDMI-CEC has no range of its own.
  if (volumeLevel.getVarint(VOLUME_FIELD.maximum) === 0) return { volume: null, isMuted: null };
  return {
    volume: volumeLevel.getVarint(VOLUME_FIELD.level),
    isMuted: volumeLevel.getVarint(VOLUME_FIELD.isMuted) !== 0,
  };
}

export function parseRemoteMessage(message: ProtobufMessage): RemoteEvent {
  const configure = message.getMessage(REMOTE_FIELD.configure);
  if (configure) {
    return { type: 'configure', features: configure.getVarint(CONFIGURE_FIELD.features) };
  }
  if (message.getMessage(REMOTE_FIELD.setActive)) return { type: 'set_active' };

  const ping = message.getMessage(REMOTE_FIELD.pingRequest);
  if (ping) return { type: 'ping', value: ping.getVarint(PING_FIELD.value) };

  const start = message.getMessage(REMOTE_FIELD.start);
  if (start) {
    const power = start.getVarint(START_FIELD.isStarted) === 0 ? 'off' : 'on';
    return { type: 'readings', readings: { power } };
  }
  const volumeLevel = message.getMessage(REMOTE_FIELD.volumeLevel);
  if (volumeLevel) return { type: 'readings', readings: parseVolumeLevel(volumeLevel) };
  return { type: 'unsupported' };
}

export function buildConfigureMessage(features: number): ProtobufFields {
  return {
    [REMOTE_FIELD.configure]: {
      [CONFIGURE_FIELD.features]: features,
      [CONFIGURE_FIELD.deviceInfo]: DEVICE_INFO,
    },
  };
}

export function buildSetActiveMessage(features: number): ProtobufFields {
  return { [REMOTE_FIELD.setActive]: { [SET_ACTIVE_FIELD.features]: features } };
}

export function buildPingResponseMessage(value: number): ProtobufFields {
  return { [REMOTE_FIELD.pingResponse]: { [PING_FIELD.value]: value } };
}

export function buildKeyMessage(keyCode: number): ProtobufFields {
  return {
    [REMOTE_FIELD.keyInject]: {
      [KEY_INJECT_FIELD.keyCode]: keyCode,
      [KEY_INJECT_FIELD.direction]: DIRECTION_SHORT_PRESS,
    },
  };
}
