import { FUNCTION_KEYS, splitGraphemes, type Modifier, type Shortcut } from '@armrest/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TextOutcome, TextRequest } from './textSender';

const COMMAND_KEYS: readonly string[] = ['Esc', ...FUNCTION_KEYS];
const SEPARATORS_BY_KEY: Record<string, string> = { Enter: '\n', Tab: '\t' };

/** What the user has entered for one box. It can be a password, so it is never saved. */
export interface KeyboardDraft {
  text: string;
  isHidden: boolean;
  /** Apply to the next key or character. The box never holds them in between. */
  modifiers: Modifier[];
  isSending: boolean;
  failure: TextOutcome | null;
}

export type KeyboardDraftStore = StoreApi<KeyboardDraft>;

export function createKeyboardDraftStore(): KeyboardDraftStore {
  return createStore<KeyboardDraft>(() => ({
    text: '',
    isHidden: false,
    modifiers: [],
    isSending: false,
    failure: null,
  }));
}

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
