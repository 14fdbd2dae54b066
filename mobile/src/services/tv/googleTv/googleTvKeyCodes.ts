// Values of android.view.KeyEvent.
import type { VolumeDirection } from '../tv.types';
import type { TvKeyMap } from '../tvKeyMap';

export const KEYCODE_POWER = 26;
// KEYCODE_MUTE (91) would mute the microphone instead of the speakers.
export const KEYCODE_VOLUME_MUTE = 164;
export const KEYCODE_TV_INPUT_HDMI_1 = 243;
export const VOLUME_KEY_CODES: Record<VolumeDirection, number> = { up: 24, down: 25 };

export const GOOGLE_TV_KEY_CODES: TvKeyMap<number> = {
  up: 19,
  down: 20,
  left: 21,
  right: 22,
  ok: 23,
  back: 4,
  home: 3,
  play: 126,
  pause: 127,
  rewind: 89,
  fastForward: 90,
  channelUp: 166,
  channelDown: 167,
  digit0: 7,
  digit1: 8,
  digit2: 9,
  digit3: 10,
  digit4: 11,
  digit5: 12,
  digit6: 13,
  digit7: 14,
  digit8: 15,
  digit9: 16,
  info: 165,
  settings: 176,
  source: 178,
};
