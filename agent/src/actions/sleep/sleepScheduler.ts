import type { Download, SleepTimerRequest } from '@armrest/shared';
import type { AgentContext } from '../../agentContext';
import { runPrivilegedCommand } from '../../commands/runPrivilegedCommand';
import type { LinuxHost } from '../../host/linuxHost.types';
import { logError, logEvent } from '../../host/logEvent';
import { ApiError } from '../../http/apiError';
import type { Requester } from '../../http/http.types';
import { listRunningPrograms } from '../../launchers/runningPrograms';
import { isStreamRunning } from '../../steam/runningGames';
import {
  deleteSleepTimer,
  readAwakePeriodId,
  readSavedSleepTimer,
  saveSleepTimer,
  type SavedSleepTimer,
} from '../../telemetry/sleepTimerFile';
import { readUptimeS } from '../../telemetry/uptime';
import { listInhibitors } from '../logind';
import { applyBoxActivity, FINISHED_DOWNLOAD_DELAY_S } from './downloadDeadline';

const CHECK_INTERVAL_S = 15;
// `systemctl suspend` exits with 0 before the kernel has tried, so only a timeout shows a failure.
const SUSPEND_TIMEOUT_S = 60;
// Exceeds the sum of the timeouts of a rollback's commands, including its reboot.
const MAX_ROLLBACK_DURATION_S = 5 * 60;

/** Runs the box's one sleep timer. It uses no CPU while none is set. */
export class SleepScheduler {
  private readonly host: LinuxHost;
  private checkTimer: NodeJS.Timeout | undefined;
  /** Aborts when the timer is replaced or cancelled, so that a pending check discards its result. */
  private abortController = new AbortController();
  private previousDownloads: Download[] = [];
  /** A timer that is due earlier is postponed, so that the box does not sleep during a rollback. */
  private minDueUptimeS = 0;

  /** Continues the timer of an earlier agent process. */
  constructor(private readonly context: AgentContext) {
    this.host = context.host;
    context.events.once('stopping', () => this.stopChecks());
    context.events.on('rollbackRequested', () => {
      this.minDueUptimeS = (readUptimeS(this.host) ?? 0) + MAX_ROLLBACK_DURATION_S;
    });
    const timer = readSavedSleepTimer(this.host);
    if (timer && timer.state !== 'failed') this.scheduleCheck(0);
  }

  /** Replaces the current timer. */
  async startTimer(request: SleepTimerRequest, requester: Requester): Promise<void> {
    const uptimeS = this.requireUptimeS();
    const delayS = request.trigger === 'delay' ? request.delayS : FINISHED_DOWNLOAD_DELAY_S;
    saveSleepTimer(this.host, {
      trigger: request.trigger,
      requester: { id: requester.id, name: requester.name },
      state: 'counting_down',
      inhibitors: [],
      dueUptimeS: uptimeS + delayS,
      checkedUptimeS: uptimeS,
      activityUptimeS: uptimeS,
      isSuspendRequested: false,
      awakePeriodId: readAwakePeriodId(this.host),
    });
    this.stopChecks();
    await this.runCheck();
  }

  cancelTimer(): void {
    this.stopChecks();
    deleteSleepTimer(this.host);
  }

  private stopChecks(): void {
    clearTimeout(this.checkTimer);
    this.abortController.abort();
    this.abortController = new AbortController();
    this.previousDownloads = [];
  }

  private scheduleCheck(delayS: number): void {
    this.checkTimer = setTimeout(() => void this.runCheck(), delayS * 1000);
  }

  private async runCheck(): Promise<void> {
    const { signal } = this.abortController;
    try {
      await this.checkTimerState(signal);
    } catch (error) {
      logError(this.host, 'Sleep timer check failed', { cause: String(error) });
      if (!signal.aborted) this.scheduleCheck(CHECK_INTERVAL_S);
    }
  }

  private async checkTimerState(signal: AbortSignal): Promise<void> {
    const needsDownloads = readSavedSleepTimer(this.host)?.trigger === 'downloads';
    const downloads = needsDownloads ? await this.context.steamLibrary.readDownloads() : null;
    if (signal.aborted) return;

    // The timer is read again, because the box can have slept during the scan.
    const savedTimer = readSavedSleepTimer(this.host);
    const uptimeS = this.requireUptimeS();
    if (!savedTimer) {
      logEvent(this.host, 'Sleep timer ended', { reason: 'the box has slept' });
      this.cancelTimer();
    } else if (!savedTimer.isSuspendRequested) {
      const timer = this.updateDeadline(savedTimer, uptimeS, downloads);
      const dueUptimeS = Math.max(timer.dueUptimeS, this.minDueUptimeS);
      await this.continueTimer({ ...timer, dueUptimeS }, signal);
    } else if (uptimeS - savedTimer.checkedUptimeS < SUSPEND_TIMEOUT_S) {
      this.scheduleCheck(CHECK_INTERVAL_S);
    } else {
      await this.failTimer(savedTimer, `Box is still on: timeoutS=${SUSPEND_TIMEOUT_S}`, signal);
    }
  }

  private updateDeadline(
    savedTimer: SavedSleepTimer,
    uptimeS: number,
    downloads: Download[] | null,
  ): SavedSleepTimer {
    const timer = { ...savedTimer, checkedUptimeS: uptimeS };
    if (!downloads) return timer;
    const { previousDownloads } = this;
    this.previousDownloads = downloads;
    const isProgramRunning =
      listRunningPrograms(this.context).length > 0 || isStreamRunning(this.context.processScanner);
    return applyBoxActivity(timer, { uptimeS, isProgramRunning, downloads, previousDownloads });
  }

  private async continueTimer(timer: SavedSleepTimer, signal: AbortSignal): Promise<void> {
    const remainingS = timer.dueUptimeS - timer.checkedUptimeS;
    saveSleepTimer(this.host, { ...timer, isSuspendRequested: remainingS <= 0 });
    if (remainingS > 0) {
      this.scheduleCheck(Math.min(remainingS, CHECK_INTERVAL_S));
      return;
    }
    try {
      await runPrivilegedCommand(this.host, 'suspend', { requester: timer.requester });
      if (!signal.aborted) this.scheduleCheck(CHECK_INTERVAL_S);
    } catch (error) {
      await this.failTimer(timer, String(error), signal);
    }
  }

  private async failTimer(timer: SavedSleepTimer, cause: string, signal: AbortSignal) {
    logError(this.host, 'Sleep timer failed', { cause });
    const inhibitors = await listInhibitors(this.host, 'Suspend');
    if (!signal.aborted) saveSleepTimer(this.host, { ...timer, state: 'failed', inhibitors });
  }

  private requireUptimeS(): number {
    const uptimeS = readUptimeS(this.host);
    if (uptimeS === null)
      throw new ApiError('unsupported', 'File is unreadable: path=/proc/uptime');
    return uptimeS;
  }
}
