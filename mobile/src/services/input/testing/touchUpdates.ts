import { advanceSequence, type TouchSequence } from '../gestures/touchSequence';
import type { TouchUpdate } from '../gestures/touchTracking';

export function createUpdate(
  phase: TouchUpdate['phase'],
  { id = 0, x = 0, y = 0, timeMs = 0 } = {},
): TouchUpdate {
  return { phase, id, position: { x, y }, timeMs };
}

/** Feeds `updates` to a gesture rule, and returns every result that is not null. */
export function collectResults<Result>(
  applyRule: (sequence: TouchSequence, update: TouchUpdate) => Result | null,
  updates: TouchUpdate[],
): Result[] {
  const results: Result[] = [];
  let sequence: TouchSequence = [];
  for (const update of updates) {
    const result = applyRule(sequence, update);
    if (result !== null) results.push(result);
    sequence = advanceSequence(sequence, update);
  }
  return results;
}

export const TWO_FINGER_TAP = [
  createUpdate('down'),
  createUpdate('down', { id: 1, x: 50, timeMs: 20 }),
  createUpdate('move', { id: 1, x: 50, y: 3, timeMs: 60 }),
  createUpdate('up', { timeMs: 100 }),
  createUpdate('up', { id: 1, x: 50, y: 3, timeMs: 120 }),
];
