import type { ActionOutcome } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import type { CommandId } from '../commands/commandTable';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import { MIN_STABLE_AGE_MS, readStableSession } from '../steam/stableSession';
import { readSteamHealth } from '../display/steamHealth';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { findCompositor, readDisplaySession } from '../session/displaySession';
import { isSteamRunning } from '../steam/steamClient';
import { createSeatSessionCheck } from './seatSession';
import { detectSessionSwitcher, hasSessionSwitcher, type TargetSession } from './sessionSwitcher';
import { waitForEffect } from './waitForEffect';

// SteamOS resets Steam after three runs of under 60 s each. The other 30 s cover Steam's start.
const MIN_CHANGE_INTERVAL_MS = 90_000;
const CHANGE_IN_PROGRESS_RETRY_AFTER_S = 5;

/** Switches and restarts the display session, one change at a time. */
export class DisplaySessionController {
  private isChangeInProgress = false;
  /** When the last command that can start Game Mode's Steam ended. */
  private gameModeStartedAtMs = -Infinity;

  constructor(private readonly context: AgentContext) {}

  switchSession(targetSession: TargetSession, requester: Requester): Promise<ActionOutcome> {
    const { context } = this;
    const startedAtMs = performance.now();
    return this.runExclusively(async () => {
      // The switchers restart a session that is already running, which would close its game.
      if (readDisplaySession(context) === targetSession) return 'unchanged';

      const switcher = await detectSessionSwitcher(context.host);
      if (!switcher) {
        throw new ApiError('unsupported', `No session switcher: targetSession=${targetSession}`);
      }
      const hasNewSession = this.createNewSessionCheck();
      if (targetSession === 'game') await this.startGameMode(switcher.game, requester);
      else await this.startDesktop(switcher.desktop, requester);

      const isStable = await waitForEffect(context, startedAtMs, hasNewSession);
      if (isStable && readDisplaySession(context) === targetSession) return 'completed';
      throw this.createSessionError(targetSession);
    });
  }

  restartSession(requester: Requester): Promise<ActionOutcome> {
    const { context } = this;
    const startedAtMs = performance.now();
    return this.runExclusively(async () => {
      // A box without Game Mode can restart into its login screen, or into an unrecognized desktop.
      const hasNewSession = hasSessionSwitcher(context.host)
        ? this.createNewSessionCheck()
        : await createSeatSessionCheck(context.host);
      await this.startGameMode('restartDisplayManager', requester);

      if (await waitForEffect(context, startedAtMs, hasNewSession)) return 'completed';
      throw this.createSessionError('any');
    });
  }

  private async startGameMode(commandId: CommandId, requester: Requester): Promise<void> {
    const { host } = this.context;
    this.assertChangeInterval();
    try {
      await runPrivilegedCommand(host, commandId, { requester });
      this.gameModeStartedAtMs = host.getTimeMs();
    } catch (error) {
      // A command that failed or timed out can still have started Steam; a denied one cannot.
      const isAccessDenied = error instanceof ApiError && error.errorCode === 'permission_denied';
      if (!isAccessDenied) this.gameModeStartedAtMs = host.getTimeMs();
      throw error;
    }
  }

  private async startDesktop(commandId: CommandId, requester: Requester): Promise<void> {
    // Leaving a Game Mode that fails is always allowed, because it ends the series of short runs.
    if (this.getRemainingIntervalMs() > 0 && (await this.isGameModeHealthy())) {
      this.assertChangeInterval();
    }
    await runPrivilegedCommand(this.context.host, commandId, { requester });
  }

  private async isGameModeHealthy(): Promise<boolean> {
    if (readStableSession(this.context) !== 'game') return false;
    return (await readSteamHealth(this.context)).state === 'running';
  }

  /** Returns a function that reports whether a stable session has replaced the current one. */
  private createNewSessionCheck(): () => boolean {
    const previousProcessId = findCompositor(this.context)?.processId;
    return () =>
      findCompositor(this.context)?.processId !== previousProcessId &&
      readStableSession(this.context) !== 'unknown';
  }

  private createSessionError(expectedSession: TargetSession | 'any'): ApiError {
    return new ApiError(
      'command_failed',
      `No new session started and kept running: expectedSession=${expectedSession} ` +
        `currentSession=${readDisplaySession(this.context)} ` +
        `isSteamRunning=${String(isSteamRunning(this.context))} minAgeMs=${MIN_STABLE_AGE_MS}`,
    );
  }

  private getRemainingIntervalMs(): number {
    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(this.context.host.getTimeMs() - this.gameModeStartedAtMs);
    return MIN_CHANGE_INTERVAL_MS - elapsedMs;
  }

  private assertChangeInterval(): void {
    const remainingMs = this.getRemainingIntervalMs();
    if (remainingMs <= 0) return;
    throw new ApiError(
      'rate_limited',
      `The display session was started recently: remainingMs=${remainingMs} minIntervalMs=${MIN_CHANGE_INTERVAL_MS}`,
      Math.ceil(remainingMs / 1000),
    );
  }

  private async runExclusively(runChange: () => Promise<ActionOutcome>): Promise<ActionOutcome> {
    if (this.isChangeInProgress) {
      const message = `Another display session change is in progress: retryAfterS=${CHANGE_IN_PROGRESS_RETRY_AFTER_S}`;
      throw new ApiError('rate_limited', message, CHANGE_IN_PROGRESS_RETRY_AFTER_S);
    }
    this.isChangeInProgress = true;
    try {
      return await runChange();
    } finally {
      this.isChangeInProgress = false;
    }
  }
}
