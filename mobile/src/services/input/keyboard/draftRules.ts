import { FUNCTION_KEYS, splitGraphemes, type Shortcut } from '@armrest/shared';
import type { TextRequest } from './textSender';

const COMMAND_KEYS: readonly string[] = ['Esc', ...FUNCTION_KEYS];
const SEPARATORS_BY_KEY: Record<string, string> = { Enter: '\n', Tab: '\t' };

/**
 * Whether `shortcut` edits or submits the box's text field, so that the draft must arrive first.
 * Any other can switch windows, and the draft could be meant for the next one.
 */
export function followsDraft({ k: key, m: modifiers }: Shortcut): boolean {
  if (key === undefined || COMMAND_KEYS.includes(key)) return false;
  return key === 'Enter' || modifiers.every((modifier) => modifier === 'Shift');
}

/** Returns null unless `nextText` is `text` with one more character. */
export function findInsertedCharacter(text: string, nextText: string): string | null {
  if (nextText.length !== text.length + 1) return null;
  return nextText.split('').find((character, index) => character !== text[index]) ?? null;
}

export function removeLastCharacter(text: string): string {
  return splitGraphemes(text).slice(0, -1).join('');
}

/** Puts untyped `requests` before `draftText`. An Enter or Tab between two texts stays between them. */
export function prependRequests(requests: TextRequest[], draftText: string): string {
  return requests.reduceRight((laterText, { text, shortcut }) => {
    const separator = laterText === '' ? '' : (SEPARATORS_BY_KEY[shortcut?.k ?? ''] ?? '');
    return text + separator + laterText;
  }, draftText);
}
