import { setImmediate } from 'node:timers/promises';

// Controller input shares the event loop with a scan, so it waits for at most one batch.
const BATCH_SIZE = 24;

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
