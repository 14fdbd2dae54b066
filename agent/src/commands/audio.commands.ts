import type { CommandGroup } from './command.types';

const TIMEOUT_MS = 2000;
// The method timeout of 1 s keeps a frozen player from delaying the others.
const SESSION_BUS_CALL = ['busctl', '--user', '--json=short', '--timeout=1', 'call'];
const PLAYER_OBJECT = ['org.mpris.MediaPlayer2.{playerId}', '/org/mpris/MediaPlayer2'];
const PLAYER_INTERFACE = 'org.mpris.MediaPlayer2.Player';

export const AUDIO_COMMANDS = {
  readVolume: {
    purpose: 'Read the volume',
    argv: ['wpctl', 'get-volume', '@DEFAULT_AUDIO_SINK@'],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  setVolume: {
    purpose: 'Set or step the volume, which never rises above 100%',
    argv: ['wpctl', 'set-volume', '--limit={limit}', '@DEFAULT_AUDIO_SINK@', '{volume}'],
    timeoutMs: TIMEOUT_MS,
  },
  setMute: {
    purpose: 'Mute or unmute',
    argv: ['wpctl', 'set-mute', '@DEFAULT_AUDIO_SINK@', '{isMuted}'],
    timeoutMs: TIMEOUT_MS,
  },
  listPulseSinks: {
    purpose: 'Find the outputs that pass volume keys to the TV',
    argv: ['pactl', 'list', 'sinks'],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  readDefaultPulseSink: {
    purpose: 'Read which output is active',
    argv: ['pactl', 'get-default-sink'],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  sendVolumeMessage: {
    purpose: 'Pass volume-up, volume-down or mute-toggle to the TV',
    argv: ['pactl', 'send-message', '/sink/{sinkName}/volume-control', '{message}'],
    timeoutMs: TIMEOUT_MS,
  },
  listAudioOutputs: {
    purpose: 'List the audio outputs',
    argv: ['pw-dump', '--no-colors'],
    timeoutMs: TIMEOUT_MS,
    maxOutputBytes: 8 * 1024 * 1024,
    isReadOnly: true,
  },
  selectAudioOutput: {
    purpose: 'Choose one of the listed audio outputs',
    argv: ['wpctl', 'set-default', '{nodeId}'],
    timeoutMs: TIMEOUT_MS,
  },
  listBusNames: {
    purpose: 'Find running media players',
    argv: [
      ...SESSION_BUS_CALL,
      'org.freedesktop.DBus',
      '/org/freedesktop/DBus',
      'org.freedesktop.DBus',
      'ListNames',
    ],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  readMediaPlayer: {
    purpose: "Read a media player's state and title",
    argv: [
      ...SESSION_BUS_CALL,
      ...PLAYER_OBJECT,
      'org.freedesktop.DBus.Properties',
      'GetAll',
      's',
      PLAYER_INTERFACE,
    ],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  controlMediaPlayer: {
    purpose: 'Send PlayPause, Next or Previous to a running media player',
    argv: [...SESSION_BUS_CALL, ...PLAYER_OBJECT, PLAYER_INTERFACE, '{methodName}'],
    timeoutMs: TIMEOUT_MS,
  },
} satisfies CommandGroup;
