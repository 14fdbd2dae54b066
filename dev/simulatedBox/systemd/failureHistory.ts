const QUERY_WINDOW_MS = 60_000;

function readMonotonicUs(): string {
  return String(process.hrtime.bigint() / 1000n);
}

/** When units failed and the display manager started. As on a real box, a restart erases no failure. */
export class FailureHistory {
  private readonly failures: { unit: string; timeMs: number; monotonicUs: string }[] = [];
  private displayManagerStartUs = readMonotonicUs();
  private displayManagerStartTimeMs = Date.now() - QUERY_WINDOW_MS;

  recordFailures(unit: string, failureCount: number): void {
    for (let index = 0; index < failureCount; index++) {
      this.failures.push({ unit, timeMs: Date.now(), monotonicUs: readMonotonicUs() });
    }
  }

  recordDisplayManagerStart(): void {
    this.displayManagerStartUs = readMonotonicUs();
    this.displayManagerStartTimeMs = Date.now();
  }

  /** The output of `systemctl show --value` for the display manager's start time. */
  formatDisplayManagerStart(args: string[]): string {
    if (args.includes('--timestamp=unix')) {
      return `@${Math.floor(this.displayManagerStartTimeMs / 1000)}\n`;
    }
    return `${this.displayManagerStartUs}\n`;
  }

  /** The output of journalctl for `unitMatch`, such as `USER_UNIT=gamescope-session.service`. */
  formatRecentFailures(unitMatch: string): string {
    const unit = unitMatch.replace(/^USER_UNIT=/, 'user/').replace(/^UNIT=/, 'system/');
    return this.failures
      .filter((failure) => failure.unit === unit && Date.now() - failure.timeMs < QUERY_WINDOW_MS)
      .map(({ timeMs, monotonicUs }) => ({
        __REALTIME_TIMESTAMP: String(timeMs * 1000),
        __MONOTONIC_TIMESTAMP: monotonicUs,
      }))
      .map((entry) => `${JSON.stringify(entry)}\n`)
      .join('');
  }
}
