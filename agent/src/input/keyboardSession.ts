import pLimit, { type LimitFunction } from 'p-limit';
import type { AgentContext } from '../agentContext';
import { logError } from '../host/logEvent';
import { readDisplaySession } from '../session/displaySession';
import { createKeymapReader, type KeymapReader } from './layout/keyboardLayout';

// gamescope ignores a new keyboard for about 2 s.
const GAMESCOPE_ADOPTION_DELAY_MS = 2500;

/** What the keyboards of all players share, because they type into one display session. */
export interface KeyboardSession {
  readKeymap: KeymapReader;
  /** Runs one task at a time, so that the texts of two phones never interleave. */
  runExclusively: LimitFunction;
  /** The time from a keyboard's creation until the session reads its events. */
  readAdoptionDelayMs: () => number;
  logFailure: (error: unknown) => void;
}

export function createKeyboardSession(context: AgentContext): KeyboardSession {
  return {
    readKeymap: createKeymapReader(context),
    runExclusively: pLimit(1),
    readAdoptionDelayMs: () =>
      readDisplaySession(context) === 'game' ? GAMESCOPE_ADOPTION_DELAY_MS : 0,
    logFailure: (error) => logError(context.host, 'Typing failed', { cause: String(error) }),
  };
}
