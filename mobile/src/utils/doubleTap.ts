// Measured between the starts of two taps. Both platforms allow about 300 ms between the end of the
// first tap and the start of the second.
export const DOUBLE_TAP_INTERVAL_MS = 450;
/** In points. */
export const DOUBLE_TAP_RADIUS = 32;

export interface Tap {
  x: number;
  y: number;
  startedAtMs: number;
  /** True on a control that is meant to be tapped in quick succession, such as a remote's key. */
  isRepeatable: boolean;
}

function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  return (
    Math.abs(secondTap.startedAtMs - firstTap.startedAtMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a function that accepts every tap except the second of a double tap. That tap was aimed
 * at the first tap's control, which another control may have replaced.
 */
export function createTapFilter(): (tap: Tap) => boolean {
  let lastAcceptedTap: Tap | null = null;
  return function acceptTap(tap) {
    const isRepetition = tap.isRepeatable && lastAcceptedTap?.isRepeatable;
    if (lastAcceptedTap && !isRepetition && isDoubleTap(lastAcceptedTap, tap)) return false;
    lastAcceptedTap = tap;
    return true;
  };
}
