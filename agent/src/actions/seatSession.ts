import { runCheckedCommand } from '../commands/runCommand';
import { MIN_STABLE_AGE_MS } from '../steam/stableSession';
import type { LinuxHost } from '../host/linuxHost.types';

/**
 * Resolves to a function to poll. It reports whether another logind session than the current one
 * has held the screen for `MIN_STABLE_AGE_MS`. A login screen and any desktop count.
 */
export async function createSeatSessionCheck(host: LinuxHost): Promise<() => Promise<boolean>> {
  const previousId = await readSeatSessionId(host);
  let observedSession = { id: previousId, sinceMs: performance.now() };

  return async function hasStableSeatSession() {
    const id = await readSeatSessionId(host);
    if (id === '' || id === previousId) return false;
    if (id !== observedSession.id) observedSession = { id, sinceMs: performance.now() };
    return performance.now() - observedSession.sinceMs >= MIN_STABLE_AGE_MS;
  };
}

/** Empty when no session is active or logind does not respond. */
async function readSeatSessionId(host: LinuxHost): Promise<string> {
  const stdout = await runCheckedCommand(host, 'showActiveSeatSession').catch(() => '');
  return stdout.trim();
}
