import { setImmediate } from 'node:timers/promises';

// Controller input shares the event loop with a scan, and waits for one batch or slice at most.
const BATCH_SIZE = 24;
const TIME_SLICE_MS = 0.2;

let usedSliceMs = 0;
let nextSlice: Promise<void> | null = null;

/** Maps `items` in order, and lets the event loop serve its sockets between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(mapItem))));
    await setImmediate();
  }
  return results;
}

/** Runs a short computation, deferred to a later event loop turn once `TIME_SLICE_MS` is used. */
export async function runInTimeSlice<T>(compute: () => T): Promise<T> {
  while (nextSlice) await nextSlice;

  const startTimeMs = performance.now();
  const result = compute();
  usedSliceMs += performance.now() - startTimeMs;
  if (usedSliceMs >= TIME_SLICE_MS) {
    nextSlice = setImmediate().then(() => {
      usedSliceMs = 0;
      nextSlice = null;
    });
  }
  return result;
}
