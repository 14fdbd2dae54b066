import type { Keymap, KeySequence } from '../host/inputHost.types';

interface ConvertedText {
  sequences: KeySequence[];
  /** The distinct characters that `keymap` lacks. `sequences` omits them. */
  untypableCharacters: string[];
}

// Splits by grapheme, so a letter is never typed without its accent and an emoji is reported whole.
const CHARACTER_PATTERN = /\p{Regional_Indicator}{2}|.(?:[\p{Mark}\p{Emoji_Modifier}]|\u200d.)*/gsu;

/** Reverts the substitutions that a phone's keyboard and clipboard make. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/[‐‑‒–—―]/g, '-')
    .replace(/…/g, '...')
    .replace(/\p{Space_Separator}/gu, ' ');
}

export function convertTextToKeySequences(text: string, keymap: Keymap): ConvertedText {
  const characters = normalizeText(text).match(CHARACTER_PATTERN) ?? [];
  return {
    sequences: characters
      .map((character) => keymap.get(character))
      .filter((sequence) => sequence !== undefined),
    untypableCharacters: [...new Set(characters)].filter((character) => !keymap.has(character)),
  };
}
