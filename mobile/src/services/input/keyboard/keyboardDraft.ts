import type { Modifier } from '@armrest/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TextOutcome } from './textSender';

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
