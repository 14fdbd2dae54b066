import type { AgentContext } from '../agentContext';
import { logEvent } from '../host/logEvent';
import { readDisplaySession } from '../session/displaySession';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import { listRunningGames } from '../steam/runningGames';
import { runSteam } from '../steam/steamClient';
import { servePinPage } from './pinPageServer';
import type { PinSession } from './pinSession';

const MIN_OPEN_INTERVAL_MS = 60_000;

interface PageLaunch {
  session: PinSession;
  startedAtMs: number;
  isShown: Promise<boolean>;
}

/** Opens the PIN page on the TV. Any device on the LAN can ask, so it must not disturb a player. */
export class PinScreen {
  private readonly pageUrls = new WeakMap<PinSession, string>();
  private lastLaunch: PageLaunch | null = null;

  constructor(private readonly context: AgentContext) {}

  /** Resolves to whether the page of `session` was opened, now or within the last minute. */
  async showPin(session: PinSession): Promise<boolean> {
    const displaySession = readDisplaySession(this.context);
    const hasRunningGame = listRunningGames(this.context.processScanner).length > 0;
    if (displaySession === 'unknown' || hasRunningGame) return false;

    const nowMs = this.context.host.getTimeMs();
    // The absolute value keeps a clock that was set back from blocking the page.
    if (this.lastLaunch && Math.abs(nowMs - this.lastLaunch.startedAtMs) < MIN_OPEN_INTERVAL_MS) {
      return this.lastLaunch.session === session && this.lastLaunch.isShown;
    }
    const isShown = this.openPage(session, displaySession);
    this.lastLaunch = { session, startedAtMs: nowMs, isShown };
    return isShown;
  }

  private async openPage(
    session: PinSession,
    displaySession: 'game' | 'desktop',
  ): Promise<boolean> {
    try {
      const url = this.pageUrls.get(session) ?? (await servePinPage(session));
      this.pageUrls.set(session, url);
      // Whoever knows the path can read the PIN.
      const secret = new URL(url).pathname;
      if (displaySession === 'game') {
        await runSteam(this.context, `steam://openurl/${url}`, { secret });
      } else {
        await launchInDisplaySession(this.context, 'openUrlOnDesktop', { values: { url }, secret });
      }
      return true;
    } catch (error) {
      logEvent(this.context.host, 'PIN page did not open', { cause: String(error) });
      return false;
    }
  }
}
