import type { NetworkTvKind, TvKey } from './tv.types';

interface KeyCodes {
  /** A button name of the pointer socket, or null for a key that it lacks. */
  webos: string | null;
  /** A value of android.view.KeyEvent. */
  googletv: number;
  tizen: string;
}

export const TV_KEY_CODES: Record<TvKey, KeyCodes> = {
  up: { webos: 'UP', googletv: 19, tizen: 'KEY_UP' },
  down: { webos: 'DOWN', googletv: 20, tizen: 'KEY_DOWN' },
  left: { webos: 'LEFT', googletv: 21, tizen: 'KEY_LEFT' },
  right: { webos: 'RIGHT', googletv: 22, tizen: 'KEY_RIGHT' },
  ok: { webos: 'ENTER', googletv: 23, tizen: 'KEY_ENTER' },
  back: { webos: 'BACK', googletv: 4, tizen: 'KEY_RETURN' },
  home: { webos: 'HOME', googletv: 3, tizen: 'KEY_HOME' },
  play: { webos: 'PLAY', googletv: 126, tizen: 'KEY_PLAY' },
  pause: { webos: 'PAUSE', googletv: 127, tizen: 'KEY_PAUSE' },
  rewind: { webos: 'REWIND', googletv: 89, tizen: 'KEY_REWIND' },
  fastForward: { webos: 'FASTFORWARD', googletv: 90, tizen: 'KEY_FF' },
  channelUp: { webos: 'CHANNELUP', googletv: 166, tizen: 'KEY_CHUP' },
  channelDown: { webos: 'CHANNELDOWN', googletv: 167, tizen: 'KEY_CHDOWN' },
  digit0: { webos: '0', googletv: 7, tizen: 'KEY_0' },
  digit1: { webos: '1', googletv: 8, tizen: 'KEY_1' },
  digit2: { webos: '2', googletv: 9, tizen: 'KEY_2' },
  digit3: { webos: '3', googletv: 10, tizen: 'KEY_3' },
  digit4: { webos: '4', googletv: 11, tizen: 'KEY_4' },
  digit5: { webos: '5', googletv: 12, tizen: 'KEY_5' },
  digit6: { webos: '6', googletv: 13, tizen: 'KEY_6' },
  digit7: { webos: '7', googletv: 14, tizen: 'KEY_7' },
  digit8: { webos: '8', googletv: 15, tizen: 'KEY_8' },
  digit9: { webos: '9', googletv: 16, tizen: 'KEY_9' },
  info: { webos: 'INFO', googletv: 165, tizen: 'KEY_INFO' },
  settings: { webos: 'MENU', googletv: 176, tizen: 'KEY_MENU' },
  source: { webos: null, googletv: 178, tizen: 'KEY_SOURCE' },
};

export function listSupportedKeys(kind: NetworkTvKind): TvKey[] {
  const keys = Object.keys(TV_KEY_CODES) as TvKey[];
  return keys.filter((key) => TV_KEY_CODES[key][kind] !== null);
}
