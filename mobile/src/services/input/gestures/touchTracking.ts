export const TAP_MAX_DURATION_MS = 200;
export const TAP_MAX_DISTANCE_PT = 8;

/** In points from the top left corner of the touch surface. */
export interface Point {
  x: number;
  y: number;
}

/** A change of one finger. */
export interface TouchUpdate {
  phase: 'down' | 'move' | 'up' | 'cancel';
  /** Unique among the fingers that are down. Both platforms reuse the id of a lifted finger. */
  id: number;
  position: Point;
  timeMs: number;
}

export interface TrackedTouch {
  id: number;
  origin: Point;
  position: Point;
  startedAtMs: number;
  /** The farthest that the finger has been from `origin`. */
  maxDistancePt: number;
}

export function subtractPoints(point: Point, origin: Point): Point {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function measureDistance(point: Point, origin: Point): number {
  return Math.hypot(point.x - origin.x, point.y - origin.y);
}

export function startTouch({ id, position, timeMs }: TouchUpdate): TrackedTouch {
  return { id, origin: position, position, startedAtMs: timeMs, maxDistancePt: 0 };
}

export function moveTouch<Touch extends TrackedTouch>(touch: Touch, position: Point): Touch {
  const distancePt = measureDistance(position, touch.origin);
  return { ...touch, position, maxDistancePt: Math.max(touch.maxDistancePt, distancePt) };
}

export function isTap(
  { startedAtMs, maxDistancePt }: TrackedTouch,
  endedAtMs: number,
  maxDurationMs = TAP_MAX_DURATION_MS,
): boolean {
  return endedAtMs - startedAtMs < maxDurationMs && maxDistancePt < TAP_MAX_DISTANCE_PT;
}
