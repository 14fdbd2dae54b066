import {
  COMMON_CHARACTER_KEY_CODES,
  KEY_102ND,
  KEY_LEFTSHIFT,
  KEY_RIGHTALT,
} from '@armrest/agent/src/host/evdevCodes';
import type { KeystrokeTranslator } from '@armrest/agent/src/host/ffi/buildKeymap';
import type { Keystroke } from '@armrest/agent/src/host/inputHost.types';

interface LayoutLevels {
  /** One symbol per entry of `KEY_CODES`. A combining mark stands for a dead key. */
  base: string;
  shift: string;
  /** Symbols by evdev code. */
  altGr: Record<number, string>;
}

const KEY_CODES = [...COMMON_CHARACTER_KEY_CODES, KEY_102ND];

/** What each dead key types when the space bar follows it. */
const SPACING_CHARACTERS: Record<string, string> = {
  '\u0300': '`',
  '\u0301': "'",
  '\u0302': '^',
  '\u0308': '"',
};

// prettier-ignore
const LAYOUTS: Record<string, LayoutLevels> = {
  us: {
    base: " 1234567890-=qwertyuiop[]asdfghjkl;'`\\zxcvbnm,./<",
    shift: ' !@#$%^&*()_+QWERTYUIOP{}ASDFGHJKL:"~|ZXCVBNM<>?>',
    altGr: {},
  },
  de: {
    base: ' 1234567890ß\u0301qwertzuiopü+asdfghjklöä\u0302#yxcvbnm,.-<',
    shift: ' !"§$%&/()=?\u0300QWERTZUIOPÜ*ASDFGHJKLÖÄ°\'YXCVBNM;:_>',
    altGr: { 8: '{', 9: '[', 10: ']', 11: '}', 12: '\\', 16: '@', 18: '€', 27: '~', 86: '|' },
  },
  fr: {
    base: ' &é"\'(-è_çà)=azertyuiop\u0302$qsdfghjklmù²*wxcvbn,;:!<',
    shift: ' 1234567890°+AZERTYUIOP\u0308£QSDFGHJKLM%~µWXCVBN?./§>',
    altGr: {
      4: '#', 5: '{', 6: '[', 7: '|', 8: '`', 9: '\\', 10: '^', 11: '@', 12: ']', 13: '}', 18: '€',
    },
  },
};

function resolveSymbol(levels: LayoutLevels, keystroke: Keystroke): string {
  const keyCode = keystroke.at(-1) ?? 0;
  const isShifted = keystroke.includes(KEY_LEFTSHIFT);
  if (keystroke.includes(KEY_RIGHTALT)) return isShifted ? '' : (levels.altGr[keyCode] ?? '');
  return (isShifted ? levels.shift : levels.base).charAt(KEY_CODES.indexOf(keyCode));
}

/** Stands in for libxkbcommon with the layouts `us`, `de` and `fr`. */
export function createLayoutTranslator(layoutName: string): KeystrokeTranslator {
  const levels = LAYOUTS[layoutName];
  if (!levels) throw new Error(`Layout is not simulated: layout=${layoutName}`);
  return (keystrokes) => {
    const [symbol = '', nextSymbol] = keystrokes.map((entry) => resolveSymbol(levels, entry));
    const spacingCharacter = SPACING_CHARACTERS[symbol];
    if (spacingCharacter === undefined) return symbol;
    if (nextSymbol === undefined) return null;
    if (nextSymbol === ' ') return spacingCharacter;
    const composedCharacter = `${nextSymbol}${symbol}`.normalize('NFC');
    return /^\p{Letter}$/u.test(composedCharacter) ? composedCharacter : '';
  };
}
