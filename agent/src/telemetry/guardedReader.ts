import { raceWithTimeout } from '@armrest/shared';

const SOURCE_TIMEOUT_MS = 500;

/**
 * Wraps a read that can fail or block, so that it resolves to null instead. A blocked system call
 * cannot be cancelled and holds a pool thread, so until it returns, calls with the same arguments
 * share its outcome: they start no second read and, after the timeout, resolve at once.
 */
export function createGuardedReader<Arguments extends string[], Result>(
  readSource: (...sourceArguments: Arguments) => Promise<Result>,
): (...sourceArguments: Arguments) => Promise<Result | null> {
  const pendingResults = new Map<string, Promise<Result | null>>();

  return (...sourceArguments) => {
    const key = sourceArguments.join('\0');
    const pendingResult = pendingResults.get(key);
    if (pendingResult) return pendingResult;

    const read = readSource(...sourceArguments).finally(() => pendingResults.delete(key));
    const result = raceWithTimeout(read, SOURCE_TIMEOUT_MS, 'Source read').catch(() => null);
    pendingResults.set(key, result);
    return result;
  };
}
