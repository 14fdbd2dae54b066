import type { ShowPinResponse } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { logError } from '../host/logEvent';
import { readDisplaySession } from '../session/displaySession';
import { openWebPage } from '../steam/openWebPage';
import { listRunningGames } from '../steam/runningGames';
import type { DeviceRegistry } from './deviceRegistry';
import { servePinPage } from './pinPageServer';
import type { PinSession } from './pinSession';

const MIN_OPEN_INTERVAL_MS = 60_000;

interface PageLaunch {
  session: PinSession;
  startedAtMs: number;
  isShown: Promise<boolean>;
}

/** Opens the PIN page on the TV. The request needs no token, so it must not interrupt a game. */
export class PinScreen {
  private readonly pageUrls = new WeakMap<PinSession, string>();
  private lastLaunch: PageLaunch | null = null;

  constructor(
    private readonly context: AgentContext,
    private readonly devices: DeviceRegistry,
  ) {}

  async showPin(session: PinSession): Promise<Omit<ShowPinResponse, 'expiresAt'>> {
    // A guest could otherwise quit the game with its pad, read the PIN and pair with full access.
    if (this.devices.hasRecentGuest()) {
      return { isShownOnScreen: false, notShownReason: 'guest_present' };
    }
    const displaySession = readDisplaySession(this.context);
    if (displaySession === 'unknown')
      return { isShownOnScreen: false, notShownReason: 'no_session' };
    if (listRunningGames(this.context.processScanner).length > 0) {
      return { isShownOnScreen: false, notShownReason: 'game_running' };
    }

    const { lastLaunch } = this;
    const nowMs = this.context.host.getTimeMs();
    // The absolute value keeps a clock that was set back from blocking the page.
    const elapsedMs = lastLaunch ? Math.abs(nowMs - lastLaunch.startedAtMs) : Infinity;
    if (lastLaunch && elapsedMs < MIN_OPEN_INTERVAL_MS) {
      return {
        isShownOnScreen: lastLaunch.session === session && (await lastLaunch.isShown),
        retryAfterS: Math.ceil((MIN_OPEN_INTERVAL_MS - elapsedMs) / 1000),
      };
    }

    const isShown = this.openPage(session);
    this.lastLaunch = { session, startedAtMs: nowMs, isShown };
    if (await isShown) return { isShownOnScreen: true };
    return { isShownOnScreen: false, notShownReason: 'launch_failed' };
  }

  private async openPage(session: PinSession): Promise<boolean> {
    try {
      const url = this.pageUrls.get(session) ?? (await servePinPage(this.context.host, session));
      this.pageUrls.set(session, url);
      // Whoever knows the path can read the PIN.
      const secret = new URL(url).pathname;
      await openWebPage(this.context, url, { secret });
      return true;
    } catch (error) {
      logError(this.context.host, 'PIN page did not open', { cause: String(error) });
      return false;
    }
  }
}
