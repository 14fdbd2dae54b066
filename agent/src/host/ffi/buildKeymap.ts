import {
  COMMON_CHARACTER_KEY_CODES,
  KEY_ENTER,
  KEY_LEFTSHIFT,
  KEY_RIGHTALT,
  KEY_TAB,
  REGIONAL_CHARACTER_KEY_CODES,
} from '../evdevCodes';
import type { Keymap, Keystroke } from '../inputHost.types';

/**
 * Returns the character that `keystrokes` type on one layout: an empty string when they type none,
 * and null when they end in a dead key that awaits another keystroke.
 */
export type KeystrokeTranslator = (keystrokes: readonly Keystroke[]) => string | null;

function listKeystrokes(modifiers: readonly number[]): Keystroke[] {
  return [COMMON_CHARACTER_KEY_CODES, REGIONAL_CHARACTER_KEY_CODES].flatMap((keyCodes) => [
    ...keyCodes.map((keyCode) => [...modifiers, keyCode]),
    ...keyCodes.map((keyCode) => [...modifiers, KEY_LEFTSHIFT, keyCode]),
  ]);
}

/** Tries every keystroke, then every dead key sequence, and keeps the first for each character. */
export function buildKeymap(translateKeystrokes: KeystrokeTranslator): Keymap {
  const keystrokes = [...listKeystrokes([]), ...listKeystrokes([KEY_RIGHTALT])];
  const deadKeys = keystrokes.filter((keystroke) => translateKeystrokes([keystroke]) === null);
  const sequences = [
    ...keystrokes.map((keystroke) => [keystroke]),
    ...deadKeys.flatMap((deadKey) => keystrokes.map((keystroke) => [deadKey, keystroke])),
  ];

  const keymap = new Map<string, Keystroke[]>([
    ['\n', [[KEY_ENTER]]],
    ['\t', [[KEY_TAB]]],
  ]);
  for (const sequence of sequences) {
    const character = translateKeystrokes(sequence);
    if (character && !keymap.has(character)) keymap.set(character, sequence);
  }
  return keymap;
}
