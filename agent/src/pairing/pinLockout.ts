import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { StateStore } from '../state/stateStore';

const FAILURES_PER_LOCK = 5;
const LOCK_DURATION_MS = 60_000;
// With the 60 s lock alone, a device on the LAN would have 7,200 guesses a day.
const MAX_FAILURES = 15;

/** Counts incorrect PINs. The count persists across new PINs and restarts of the agent. */
export class PinLockout {
  constructor(
    private readonly host: LinuxHost,
    private readonly store: StateStore,
  ) {}

  get isDisabled(): boolean {
    return this.failureCount >= MAX_FAILURES;
  }

  get remainingAttemptCount(): number {
    return MAX_FAILURES - this.failureCount;
  }

  /** Undefined while pairing is not locked, or is disabled. */
  get remainingLockS(): number | undefined {
    const { pinFailures } = this.store.state;
    if (!pinFailures || pinFailures.count % FAILURES_PER_LOCK !== 0 || this.isDisabled) {
      return undefined;
    }
    // A negative value means that the clock was set back, which must not extend the lock.
    const elapsedMs = this.host.getTimeMs() - pinFailures.lastFailedAtMs;
    if (elapsedMs < 0 || elapsedMs >= LOCK_DURATION_MS) return undefined;
    return Math.ceil((LOCK_DURATION_MS - elapsedMs) / 1000);
  }

  private get failureCount(): number {
    return this.store.state.pinFailures?.count ?? 0;
  }

  assertEnabled(): void {
    if (!this.isDisabled) return;
    throw new ApiError(
      'pairing_disabled',
      `Pairing is disabled until "armrest-agent pair" runs: failureCount=${this.failureCount}`,
    );
  }

  assertUnlocked(): void {
    this.assertEnabled();
    const { remainingLockS } = this;
    if (remainingLockS === undefined) return;
    const message = `Pairing is locked: failureCount=${this.failureCount}`;
    throw new ApiError('pairing_locked', message, remainingLockS);
  }

  recordFailure(): void {
    const count = this.failureCount + 1;
    this.store.applyChanges({ pinFailures: { count, lastFailedAtMs: this.host.getTimeMs() } });
    logEvent(this.host, 'Rejected an incorrect PIN', { failureCount: count });
  }

  clearFailures(): void {
    if (this.failureCount > 0) this.store.applyChanges({ pinFailures: null });
  }
}
