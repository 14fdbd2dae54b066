import { TvError } from './tvError';

export function createCancelledError(operationName: string): TvError {
  return new TvError('cancelled', `TV operation was cancelled: operationName=${operationName}`);
}

/** Calls `onAbort` when `signal` aborts, or now if it has. Returns the function that unsubscribes. */
export function watchAbort(signal: AbortSignal | undefined, onAbort: () => void): () => void {
  if (signal?.aborted) onAbort();
  else signal?.addEventListener('abort', onAbort);
  return () => signal?.removeEventListener('abort', onAbort);
}

/** Settles as `promise` does, or rejects with `cancelled` when `signal` aborts. */
export function raceWithAbort<T>(
  promise: Promise<T>,
  signal: AbortSignal | undefined,
  operationName: string,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopWatching = watchAbort(signal, () => reject(createCancelledError(operationName)));
    promise.finally(stopWatching).then(resolve, reject);
  });
}
