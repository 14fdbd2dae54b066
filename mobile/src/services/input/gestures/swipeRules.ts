import type { GamepadButton } from '@armrest/shared';
import { countTapFingers, findActiveTouch, type TouchSequence } from './touchSequence';
import { subtractPoints, type TouchUpdate } from './touchTracking';

const SWIPE_MIN_DISTANCE_PT = 40;
// A resting finger means nothing else in this mode, so a slow tap still selects.
const SELECT_MAX_DURATION_MS = 500;

/** The button that `update` presses, if any. `sequence` is the state before `update`. */
export function getSwipeButton(sequence: TouchSequence, update: TouchUpdate): GamepadButton | null {
  const tapFingerCount = countTapFingers(sequence, update, SELECT_MAX_DURATION_MS);
  if (tapFingerCount === 1) return 'A';
  if (tapFingerCount === 2) return 'B';

  const touch = findActiveTouch(sequence, update.id);
  const isMotion = update.phase === 'move' || update.phase === 'up';
  if (!touch || !isMotion || sequence.length > 1) return null;

  const { x, y } = subtractPoints(update.position, touch.origin);
  const hasAlreadyPressed = touch.maxDistancePt > SWIPE_MIN_DISTANCE_PT;
  if (hasAlreadyPressed || Math.hypot(x, y) <= SWIPE_MIN_DISTANCE_PT) return null;
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'RIGHT' : 'LEFT';
  return y > 0 ? 'DOWN' : 'UP';
}
