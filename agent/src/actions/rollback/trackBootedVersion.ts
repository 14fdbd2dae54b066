import type { AgentContext } from '../../agentContext';
import { readStableSession, SHORT_SESSION_DURATION_MS } from '../../steam/stableSession';
import { hasSessionSwitcher } from '../sessionSwitcher';
import { updateOsHistory } from './osHistory';

const CHECK_INTERVAL_MS = 60_000;

/** Records the booted OS version, and checks its display session until that has worked once. */
export function trackBootedVersion(context: AgentContext): void {
  const timer = setInterval(recordSessionState, CHECK_INTERVAL_MS).unref();

  function recordSessionState(): void {
    const savedHistory = updateOsHistory(context.host, ({ booted }) => ({
      booted: { ...booted, hasSessionWorked: booted.hasSessionWorked || isSessionWorking(context) },
    }));
    if (savedHistory?.booted.hasSessionWorked) clearInterval(timer);
  }

  context.events.once('stopping', () => clearInterval(timer));
  recordSessionState();
}

/** A box falls back to its desktop when Game Mode fails, so there the desktop does not count. */
function isSessionWorking(context: AgentContext): boolean {
  const session = readStableSession(context, SHORT_SESSION_DURATION_MS);
  return session === 'game' || (session === 'desktop' && !hasSessionSwitcher(context.host));
}
