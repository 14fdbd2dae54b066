import type { LinuxHost } from '../host/linuxHost.types';
import type { Deadline } from '../state/pairedDevice';

/**
 * Counts down by whichever of two clocks has advanced more since the last read. The wall clock can
 * be set back, and the monotonic clock stops while the box is suspended.
 */
export class Countdown {
  private lastReadAtMs: number;

  constructor(
    private readonly host: Pick<LinuxHost, 'getTimeMs' | 'getMonotonicTimeMs'>,
    private deadline: Deadline,
  ) {
    this.lastReadAtMs = host.getMonotonicTimeMs();
  }

  readDeadline(): Deadline {
    const wallTimeMs = this.host.getTimeMs();
    const monotonicTimeMs = this.host.getMonotonicTimeMs();
    const remainingMs = Math.min(
      this.deadline.expiresAtMs - wallTimeMs,
      this.deadline.remainingMs - (monotonicTimeMs - this.lastReadAtMs),
    );
    this.lastReadAtMs = monotonicTimeMs;
    this.deadline = { expiresAtMs: wallTimeMs + remainingMs, remainingMs };
    return this.deadline;
  }
}
