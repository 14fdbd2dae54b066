import type { MouseButton } from '@armrest/shared';
import {
  applyTouchUpdate,
  countTapFingers,
  findActiveTouch,
  isActive,
  type SequenceTouch,
  type TouchSequence,
} from './touchSequence';
import {
  subtractPoints,
  TAP_MAX_DISTANCE_PT,
  TAP_MAX_DURATION_MS,
  type TouchUpdate,
} from './touchTracking';

const POINTER_SENSITIVITY = 1.5;
const SCROLL_DETENT_DISTANCE_PT = 30;
// How far one finger of a scroll can move before the other one starts.
const SCROLL_MAX_LEAD_PT = 16;

type TrackpadAction =
  | { kind: 'move'; deltaX: number; deltaY: number }
  | { kind: 'scroll'; detents: number }
  | { kind: 'click'; button: MouseButton };

/** What `update` does to the mouse, if anything. `sequence` is the state before `update`. */
export function getTrackpadAction(
  sequence: TouchSequence,
  update: TouchUpdate,
): TrackpadAction | null {
  const tapFingerCount = countTapFingers(sequence, update, TAP_MAX_DURATION_MS);
  if (tapFingerCount === 1) return { kind: 'click', button: 'left' };
  if (tapFingerCount === 2) return { kind: 'click', button: 'right' };

  const touch = findActiveTouch(sequence, update.id);
  if (!touch || update.phase !== 'move') return null;

  const { x, y } = subtractPoints(update.position, touch.position);
  const otherTouches = sequence.filter((other) => other !== touch && isActive(other));
  if (!otherTouches.some((other) => isScrollPair(touch, other))) {
    return { kind: 'move', deltaX: x * POINTER_SENSITIVITY, deltaY: y * POINTER_SENSITIVITY };
  }
  if (applyTouchUpdate(touch, update).maxAnchorDistancePt < TAP_MAX_DISTANCE_PT) return null;
  // Each of the two fingers contributes half. The content follows them, as it does on the phone.
  return { kind: 'scroll', detents: y / 2 / SCROLL_DETENT_DISTANCE_PT };
}

/** A second finger scrolls only if it moves too, or landed with `touch` and may still follow it. */
function isScrollPair(touch: SequenceTouch, other: SequenceTouch): boolean {
  if (other.maxAnchorDistancePt >= TAP_MAX_DISTANCE_PT) return true;
  const haveLandedTogether = Math.abs(touch.startedAtMs - other.startedAtMs) < TAP_MAX_DURATION_MS;
  return haveLandedTogether && touch.maxDistancePt < SCROLL_MAX_LEAD_PT;
}
