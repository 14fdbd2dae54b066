import { isSpecialKey, type Shortcut } from '@armrest/shared';
import { KEY_SPACE } from '../host/evdevCodes';
import type { Keystroke } from '../host/inputHost.types';
import { MODIFIER_KEY_CODES, SPECIAL_KEY_CODES } from './deviceDescriptors';
import type { KeymapReader } from './layout/keyboardLayout';

const QWERTY_ROWS = [
  { letters: 'qwertyuiop', firstKeyCode: 16 },
  { letters: 'asdfghjkl', firstKeyCode: 30 },
  { letters: 'zxcvbnm', firstKeyCode: 44 },
];

/** Resolves to null when no single keystroke of the active layout types the shortcut's character. */
export async function resolveShortcut(
  { k: key, m: modifiers }: Shortcut,
  readKeymap: KeymapReader,
): Promise<Keystroke | null> {
  const keyCodes = key === undefined ? [] : await resolveKey(key, readKeymap);
  const modifierCodes = modifiers.map((modifier) => MODIFIER_KEY_CODES[modifier]);
  return keyCodes && [...new Set([...modifierCodes, ...keyCodes])];
}

async function resolveKey(key: string, readKeymap: KeymapReader): Promise<Keystroke | null> {
  if (isSpecialKey(key)) return [SPECIAL_KEY_CODES[key]];
  // Super+Space switches layouts, so it must also work on a layout that the agent cannot read.
  if (key === ' ') return [KEY_SPACE];

  const character = key.toLowerCase();
  const keymap = await readKeymap();
  const [keystroke, keystrokeAfterDeadKey] = keymap.get(character) ?? [];
  if (keystroke && !keystrokeAfterDeadKey) return keystroke;
  // On a layout without Latin letters, such as Russian, programs match shortcuts by QWERTY position.
  const row = QWERTY_ROWS.find(({ letters }) => letters.includes(character));
  return row && !keymap.has('a') ? [row.firstKeyCode + row.letters.indexOf(character)] : null;
}
