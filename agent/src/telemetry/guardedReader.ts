import { createCallDeduplicator, raceWithTimeout } from '@armrest/shared';

const SOURCE_TIMEOUT_MS = 500;

/**
 * Wraps a read that can fail or block, so that it resolves to null instead. A blocked system call
 * cannot be cancelled and holds a pool thread, so until it returns, calls with the same arguments
 * start no second read: they join it before the timeout, and resolve to null at once after it.
 */
export function createGuardedReader<Arguments extends string[], Result>(
  readSource: (...sourceArguments: Arguments) => Promise<Result>,
): (...sourceArguments: Arguments) => Promise<Result | null> {
  const startOrJoinCall = createCallDeduplicator<string, Result | null>();
  const unfinishedKeys = new Set<string>();

  return (...sourceArguments) => {
    const key = sourceArguments.join('\0');
    return startOrJoinCall(key, async () => {
      if (unfinishedKeys.has(key)) return null;
      const read = readSource(...sourceArguments).finally(() => unfinishedKeys.delete(key));
      unfinishedKeys.add(key);
      return raceWithTimeout(read, SOURCE_TIMEOUT_MS, 'Source read').catch(() => null);
    });
  };
}
