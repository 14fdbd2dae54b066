import {
  isTap,
  measureDistance,
  moveTouch,
  startTouch,
  type Point,
  type TouchUpdate,
  type TrackedTouch,
} from './touchTracking';

// A resting finger rolls a little further than a tap may move.
const RESTING_MAX_DISTANCE_PT = 16;

export interface SequenceTouch extends TrackedTouch {
  phase: TouchUpdate['phase'];
  /** Where the finger was when the newest finger landed. */
  anchor: Point;
  /** The farthest that the finger has been from `anchor`. */
  maxAnchorDistancePt: number;
}

/** The fingers that are down, and those that have lifted since the newest one landed. */
export type TouchSequence = readonly SequenceTouch[];

export function isActive({ phase }: SequenceTouch): boolean {
  return phase === 'down' || phase === 'move';
}

export function findActiveTouch(sequence: TouchSequence, id: number): SequenceTouch | undefined {
  return sequence.find((touch) => touch.id === id && isActive(touch));
}

export function applyTouchUpdate(
  touch: SequenceTouch,
  { phase, position }: TouchUpdate,
): SequenceTouch {
  const maxAnchorDistancePt = Math.max(
    touch.maxAnchorDistancePt,
    measureDistance(position, touch.anchor),
  );
  return { ...moveTouch(touch, position), phase, maxAnchorDistancePt };
}

export function advanceSequence(sequence: TouchSequence, update: TouchUpdate): TouchSequence {
  const activeTouch = findActiveTouch(sequence, update.id);
  if (update.phase !== 'down') {
    return sequence.map((touch) =>
      touch === activeTouch ? applyTouchUpdate(touch, update) : touch,
    );
  }
  const otherTouches = sequence.filter((touch) => touch !== activeTouch && isActive(touch));
  return [...otherTouches, { ...startTouch(update), phase: update.phase }].map((touch) => ({
    ...touch,
    anchor: touch.position,
    maxAnchorDistancePt: 0,
  }));
}

/**
 * The number of fingers in the tap that `update` completes, or 0 when it completes none. A finger
 * that has rested for longer than `maxDurationMs` is ignored.
 */
export function countTapFingers(
  sequence: TouchSequence,
  update: TouchUpdate,
  maxDurationMs: number,
): number {
  if (update.phase !== 'up' || !findActiveTouch(sequence, update.id)) return 0;
  const isResting = (touch: SequenceTouch) =>
    isActive(touch) &&
    touch.maxDistancePt < RESTING_MAX_DISTANCE_PT &&
    update.timeMs - touch.startedAtMs >= maxDurationMs;
  const touches = advanceSequence(sequence, update).filter((touch) => !isResting(touch));
  const isCompleteTap = touches.every(
    (touch) => touch.phase === 'up' && isTap(touch, update.timeMs, maxDurationMs),
  );
  return isCompleteTap ? touches.length : 0;
}
