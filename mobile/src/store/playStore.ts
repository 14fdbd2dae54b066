import { createStore, type StoreApi } from 'zustand';
import type { PlaySequence } from '../services/play/play.types';

export interface PlayState {
  /** What the play sheet shows. `PlayController` is its only writer. */
  sequence: PlaySequence | null;
}

export function createPlayStore(): StoreApi<PlayState> {
  return createStore<PlayState>(() => ({ sequence: null }));
}
