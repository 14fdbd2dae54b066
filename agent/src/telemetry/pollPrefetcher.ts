import type { LinuxHost } from '../host/linuxHost.types';
import { isReadRecent, type StartedRead } from './cachingReader';

// Covers `systemctl` and the usual jitter of Wi-Fi.
const LEAD_TIME_MS = 200;
// The app's intervals of 1 to 10 s, with that jitter.
const MIN_INTERVAL_MS = 800;
const MAX_INTERVAL_MS = 10_200;

interface PrefetchedRead<Result> extends StartedRead<Result> {
  cacheKey: string;
}

/**
 * Answers the polls of one phone. The next poll is expected after the same interval as the last
 * one, and its read starts `LEAD_TIME_MS` earlier, so its result is both recent and ready. A poll
 * at any other time waits for a read of its own.
 */
export class PollPrefetcher<Result> {
  private lastPollAtMs = -Infinity;
  private prefetchTimer: NodeJS.Timeout | undefined;
  private prefetchedRead: PrefetchedRead<Result> | null = null;

  constructor(
    private readonly host: Pick<LinuxHost, 'getTimeMs'>,
    private readonly readSource: (scopedUnits: string[]) => Promise<Result>,
  ) {}

  /** A changed `mutationCount` discards the prefetched read, which an action can have outdated. */
  answerPoll(scopedUnits: string[], mutationCount: number): Promise<Result> {
    const cacheKey = [mutationCount, ...scopedUnits].join('\0');
    const nowMs = this.host.getTimeMs();
    const intervalMs = nowMs - this.lastPollAtMs;
    const read = this.prefetchedRead;
    this.cancelPrefetch();
    this.lastPollAtMs = nowMs;
    if (intervalMs >= MIN_INTERVAL_MS && intervalMs <= MAX_INTERVAL_MS) {
      const delayMs = intervalMs - LEAD_TIME_MS;
      this.prefetchTimer = setTimeout(() => this.startPrefetch(scopedUnits, cacheKey), delayMs);
      this.prefetchTimer.unref();
    }

    const isCacheHit = read?.cacheKey === cacheKey && isReadRecent(read, nowMs);
    return isCacheHit ? read.result : this.readSource(scopedUnits);
  }

  cancelPrefetch(): void {
    clearTimeout(this.prefetchTimer);
    this.prefetchedRead = null;
  }

  private startPrefetch(scopedUnits: string[], cacheKey: string): void {
    const startedAtMs = this.host.getTimeMs();
    const result = this.readSource(scopedUnits);
    // The poll reports a failure. If none arrives, an unhandled rejection would end the agent.
    result.catch(() => undefined);
    this.prefetchedRead = { result, startedAtMs, cacheKey };
  }
}
