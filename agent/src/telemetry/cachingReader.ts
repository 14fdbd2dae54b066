import type { LinuxHost } from '../host/linuxHost.types';

// Below the app's shortest poll interval of 1 s, so that each of its polls gets a new result.
const MAX_RESULT_AGE_MS = 500;

export interface StartedRead<Result> {
  result: Promise<Result>;
  startedAtMs: number;
}

/** False also when the clock was set back. */
export function isReadRecent({ startedAtMs }: StartedRead<unknown>, nowMs: number): boolean {
  return nowMs >= startedAtMs && nowMs - startedAtMs <= MAX_RESULT_AGE_MS;
}

/** Calls with the same arguments share one read for `MAX_RESULT_AGE_MS`. */
export function createCachingReader<Arguments extends string[], Result>(
  host: Pick<LinuxHost, 'getTimeMs'>,
  readSource: (...sourceArguments: Arguments) => Promise<Result>,
): (...sourceArguments: Arguments) => Promise<Result> {
  const reads = new Map<string, StartedRead<Result>>();

  return (...sourceArguments) => {
    const nowMs = host.getTimeMs();
    for (const [readKey, read] of reads) {
      if (!isReadRecent(read, nowMs)) reads.delete(readKey);
    }

    const key = sourceArguments.join('\0');
    const read = reads.get(key) ?? { result: readSource(...sourceArguments), startedAtMs: nowMs };
    reads.set(key, read);
    return read.result;
  };
}
