import { createStore, type StoreApi } from 'zustand';
import type { PlaySequence, QuitPrompt, StartingLaunch } from '../services/play/play.types';

export interface PlayState {
  /** What the play sheet shows. `PlayController` is its only writer. */
  sequence: PlaySequence | null;
  /** `LaunchGuard` writes this field and the next. */
  quitPrompt: QuitPrompt | null;
  startingLaunches: StartingLaunch[];
}

export function createPlayStore(): StoreApi<PlayState> {
  return createStore<PlayState>(() => ({ sequence: null, quitPrompt: null, startingLaunches: [] }));
}
