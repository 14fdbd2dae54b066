import { pollUntil, type ActionOutcome } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { detectSessionSwitcher, type TargetSession } from './sessionSwitcher';

// SteamOS resets Steam after three runs of under 60 s each. The other 30 s cover Steam's start.
const MIN_RESTART_INTERVAL_MS = 90_000;
const SESSION_START_TIMEOUT_MS = 25_000;
const CHANGE_IN_PROGRESS_RETRY_AFTER_S = 5;

/** Switches and restarts the display session, one change at a time. */
export class DisplaySessionController {
  private isChangeInProgress = false;
  private isAgentStopping = false;
  private restartedAtMs = -Infinity;

  constructor(private readonly context: AgentContext) {
    context.events.once('stopping', () => {
      this.isAgentStopping = true;
    });
  }

  switchSession(targetSession: TargetSession, requester: Requester): Promise<ActionOutcome> {
    return this.runExclusively(async () => {
      // The switchers restart a session that is already running, which would close its game.
      if (readDisplaySession(this.context) === targetSession) return 'unchanged';

      const switcher = await detectSessionSwitcher(this.context.host);
      if (!switcher) {
        throw new ApiError('unsupported', `No session switcher: targetSession=${targetSession}`);
      }
      await runPrivilegedCommand(this.context.host, switcher[targetSession], { requester });
      await this.waitForSession(targetSession);
      return 'completed';
    });
  }

  async restartSession(requester: Requester): Promise<ActionOutcome> {
    const { host } = this.context;
    this.checkRestartInterval();
    return this.runExclusively(async () => {
      try {
        await runPrivilegedCommand(host, 'restartDisplayManager', { requester });
        this.restartedAtMs = host.getTimeMs();
        return 'completed';
      } catch (error) {
        // A restart that failed or timed out can still have stopped Steam; a refused one cannot.
        const isAccessDenied = error instanceof ApiError && error.errorCode === 'permission_denied';
        if (!isAccessDenied) this.restartedAtMs = host.getTimeMs();
        throw error;
      }
    });
  }

  private checkRestartInterval(): void {
    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(this.context.host.getTimeMs() - this.restartedAtMs);
    if (elapsedMs >= MIN_RESTART_INTERVAL_MS) return;
    throw new ApiError(
      'rate_limited',
      `The display session was restarted recently: elapsedMs=${elapsedMs} minIntervalMs=${MIN_RESTART_INTERVAL_MS}`,
      Math.ceil((MIN_RESTART_INTERVAL_MS - elapsedMs) / 1000),
    );
  }

  private async runExclusively(change: () => Promise<ActionOutcome>): Promise<ActionOutcome> {
    if (this.isChangeInProgress) {
      const message = 'Another display session change is in progress';
      throw new ApiError('rate_limited', message, CHANGE_IN_PROGRESS_RETRY_AFTER_S);
    }
    this.isChangeInProgress = true;
    try {
      return await change();
    } finally {
      this.isChangeInProgress = false;
    }
  }

  private async waitForSession(targetSession: TargetSession): Promise<void> {
    const hasStarted = () => readDisplaySession(this.context) === targetSession;
    await pollUntil(() => hasStarted() || this.isAgentStopping, {
      timeoutMs: SESSION_START_TIMEOUT_MS,
    });
    if (hasStarted()) return;
    throw new ApiError(
      'command_failed',
      `The session did not start: targetSession=${targetSession} timeoutMs=${SESSION_START_TIMEOUT_MS}`,
    );
  }
}
