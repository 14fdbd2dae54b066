import { isTap, moveTouch, startTouch, type TouchUpdate, type TrackedTouch } from './touchTracking';

interface SequenceTouch extends TrackedTouch {
  phase: TouchUpdate['phase'];
}

/** Every finger since the surface was last empty, including those that have lifted. */
export type TouchSequence = readonly SequenceTouch[];

function isActive({ phase }: SequenceTouch): boolean {
  return phase === 'down' || phase === 'move';
}

export function findActiveTouch(sequence: TouchSequence, id: number): SequenceTouch | undefined {
  return sequence.find((touch) => touch.id === id && isActive(touch));
}

export function advanceSequence(sequence: TouchSequence, update: TouchUpdate): TouchSequence {
  const { phase, id, position } = update;
  const activeTouch = findActiveTouch(sequence, id);
  if (phase === 'down') {
    const otherTouches = sequence.filter((touch) => touch !== activeTouch);
    const newTouch = { ...startTouch(update), phase };
    return otherTouches.some(isActive) ? [...otherTouches, newTouch] : [newTouch];
  }
  return sequence.map((touch) =>
    touch === activeTouch ? { ...moveTouch(touch, position), phase } : touch,
  );
}

/** The number of fingers in the tap that `update` completes, or 0 when it completes none. */
export function countTapFingers(
  sequence: TouchSequence,
  update: TouchUpdate,
  maxDurationMs: number,
): number {
  if (!findActiveTouch(sequence, update.id)) return 0;
  const touches = advanceSequence(sequence, update);
  const isCompleteTap = touches.every(
    (touch) => touch.phase === 'up' && isTap(touch, update.timeMs, maxDurationMs),
  );
  return isCompleteTap ? touches.length : 0;
}
