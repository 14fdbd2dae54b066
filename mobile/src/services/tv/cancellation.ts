import { TvError } from './tvError';

export function createCancelledError(): TvError {
  return new TvError('cancelled', 'TV operation was cancelled');
}

/** Calls `onAbort` when `signal` aborts, or now if it has. Returns the function that unsubscribes. */
export function watchAbort(signal: AbortSignal | undefined, onAbort: () => void): () => void {
  if (signal?.aborted) onAbort();
  else signal?.addEventListener('abort', onAbort);
  return () => signal?.removeEventListener('abort', onAbort);
}

/** Settles as `promise` does, or rejects with `cancelled` when `signal` aborts. */
export function raceWithAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopWatching = watchAbort(signal, () => reject(createCancelledError()));
    promise.finally(stopWatching).then(resolve, reject);
  });
}
