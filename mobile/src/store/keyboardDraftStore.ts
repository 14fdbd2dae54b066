import { createStore, type StoreApi } from 'zustand';

/** The keyboard's unsent text. It can be a password, so it is never saved. */
export function createKeyboardDraftStore(): StoreApi<{ text: string }> {
  return createStore(() => ({ text: '' }));
}
