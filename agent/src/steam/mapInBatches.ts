import { setImmediate } from 'node:timers/promises';

// Parsing this many manifests takes about 0.3 ms, the longest that controller input then waits.
const BATCH_SIZE = 8;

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
