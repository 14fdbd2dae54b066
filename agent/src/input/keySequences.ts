import { splitGraphemes } from '@armrest/shared';
import type { Keymap, KeySequence } from '../host/inputHost.types';

export interface TypableCharacter {
  /** In UTF-16 code units of the original text. */
  length: number;
  sequence: KeySequence;
}

interface ConvertedText {
  characters: TypableCharacter[];
  /** The distinct characters that `keymap` lacks. `characters` omits them. */
  untypableCharacters: string[];
}

// A web page or a contact card adds soft hyphens, zero-width spaces and direction marks to a copy.
const FORMAT_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]/u;

/** Reverts the substitutions that a phone's keyboard and clipboard make. */
function normalizeCharacter(character: string): string {
  return character
    .normalize('NFC')
    .replace(/\r\n?/, '\n')
    .replace(/[‘’‚‛]/, "'")
    .replace(/[“”„‟]/, '"')
    .replace(/[‐‑‒–—―]/, '-')
    .replace(/…/, '...')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/\p{Space_Separator}/u, ' ');
}

export function convertTextToKeySequences(
  text: string,
  keymap: Keymap,
  isVerbatim = false,
): ConvertedText {
  const characters: TypableCharacter[] = [];
  const untypableCharacters = new Set<string>();
  for (const character of splitGraphemes(text)) {
    const typedText = isVerbatim ? character : normalizeCharacter(character);
    const sequences = splitGraphemes(typedText).map((part) => keymap.get(part));
    if (sequences.every((sequence) => sequence !== undefined)) {
      characters.push({ length: character.length, sequence: sequences.flat() });
    } else {
      untypableCharacters.add(character);
    }
  }
  return { characters, untypableCharacters: [...untypableCharacters] };
}
