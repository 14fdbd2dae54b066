import type { GamepadButton } from '@armrest/shared';
import type { Size } from './gamepadLayout';
import { countTapFingers, findActiveTouch, type TouchSequence } from './touchSequence';
import { measureDistance, subtractPoints, type Point, type TouchUpdate } from './touchTracking';

const SWIPE_MIN_DISTANCE_PT = 40;
// A long press has no function in this mode, so a slow tap still selects.
const SELECT_MAX_DURATION_MS = 500;
/** The radius in which a tap hits an arrow, and the distance from its centre to the surface's edge. */
const ARROW_RADIUS_PT = 30;
// On a smaller surface the arrows would cover the centre, where a tap selects.
const ARROWS_MIN_SURFACE_SIZE_PT = 6 * ARROW_RADIUS_PT;

export interface SwipeArrow {
  button: 'UP' | 'DOWN' | 'LEFT' | 'RIGHT';
  center: Point;
}

/** The positions that both the drawing and the hit test use. */
export function layOutArrows({ width, height }: Size): SwipeArrow[] {
  if (Math.min(width, height) < ARROWS_MIN_SURFACE_SIZE_PT) return [];
  return [
    { button: 'UP', center: { x: width / 2, y: ARROW_RADIUS_PT } },
    { button: 'DOWN', center: { x: width / 2, y: height - ARROW_RADIUS_PT } },
    { button: 'LEFT', center: { x: ARROW_RADIUS_PT, y: height / 2 } },
    { button: 'RIGHT', center: { x: width - ARROW_RADIUS_PT, y: height / 2 } },
  ];
}

/** The button that `update` presses, if any. `sequence` is the state before `update`. */
export function getSwipeButton(
  sequence: TouchSequence,
  update: TouchUpdate,
  arrows: SwipeArrow[] = [],
): GamepadButton | null {
  const touch = findActiveTouch(sequence, update.id);
  const isMotion = update.phase === 'move' || update.phase === 'up';
  if (!touch || !isMotion) return null;

  const tapFingerCount = countTapFingers(sequence, update, SELECT_MAX_DURATION_MS);
  if (tapFingerCount === 1) return findArrow(arrows, touch.origin)?.button ?? 'A';
  if (tapFingerCount === 2) return 'B';

  // Each finger presses once, and so do several fingers that swipe together.
  const hasAlreadyPressed =
    touch.maxDistancePt > SWIPE_MIN_DISTANCE_PT ||
    sequence.some(({ maxAnchorDistancePt }) => maxAnchorDistancePt > SWIPE_MIN_DISTANCE_PT);
  const { x, y } = subtractPoints(update.position, touch.origin);
  if (hasAlreadyPressed || Math.hypot(x, y) <= SWIPE_MIN_DISTANCE_PT) return null;
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'RIGHT' : 'LEFT';
  return y > 0 ? 'DOWN' : 'UP';
}

function findArrow(arrows: SwipeArrow[], point: Point): SwipeArrow | undefined {
  return arrows.find(({ center }) => measureDistance(point, center) <= ARROW_RADIUS_PT);
}
