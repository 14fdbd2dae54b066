import pLimit, { type LimitFunction } from 'p-limit';
import type { AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import { readDisplaySession } from '../session/displaySession';
import { listSysfsPaths, readAttributeSync } from '../telemetry/sysfs';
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
  isCapsLockOn: () => boolean;
  logFailure: (error: unknown) => void;
}

export function createKeyboardSession(context: AgentContext): KeyboardSession {
  return {
    readKeymap: createKeymapReader(context),
    runExclusively: pLimit(1),
    readAdoptionDelayMs: () =>
      readDisplaySession(context) === 'game' ? GAMESCOPE_ADOPTION_DELAY_MS : 0,
    isCapsLockOn: () => isCapsLockLedOn(context.host),
    logFailure: (error) => logError(context.host, 'Typing failed', { cause: String(error) }),
  };
}

/** A compositor shows its Caps Lock state on the LED of each physical keyboard. */
function isCapsLockLedOn(host: LinuxHost): boolean {
  return listSysfsPaths(host, '/sys/class/leds', /^input\d+::capslock$/).some(
    (path) => readAttributeSync(host, `${path}/brightness`) === '1',
  );
}
