import type { Shortcut } from '@armrest/shared';
import type { Keymap, Keystroke } from '../host/inputHost.types';
import { convertTextToKeySequences, type TypableCharacter } from './keySequences';
import type { KeymapReader } from './layout/keyboardLayout';
import { resolveShortcut } from './resolveShortcut';

/** A text, and then a shortcut. Nothing else is typed between them. */
export interface TypingJob {
  text: string;
  shortcut?: Shortcut;
  isVerbatim?: boolean;
  /** By default, one untypable character prevents the whole job. */
  skipsUntypableCharacters?: boolean;
}

export interface TypingPlan {
  characters: TypableCharacter[];
  shortcutKeystroke: Keystroke | null;
  untypableCharacters: string[];
}

/** Converts `job` to keystrokes. Rejects when it needs the layout and that cannot be read. */
export async function createTypingPlan(
  { text, shortcut, isVerbatim }: TypingJob,
  readKeymap: KeymapReader,
): Promise<TypingPlan> {
  const keymap: Keymap = text === '' ? new Map() : await readKeymap();
  const { characters, untypableCharacters } = convertTextToKeySequences(text, keymap, isVerbatim);
  const shortcutKeystroke = shortcut ? await resolveShortcut(shortcut, readKeymap) : null;
  if (shortcut?.k && !shortcutKeystroke) untypableCharacters.push(shortcut.k);
  return { characters, shortcutKeystroke, untypableCharacters };
}
