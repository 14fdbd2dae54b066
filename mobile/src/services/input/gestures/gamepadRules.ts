import type { GamepadAxis, GamepadButton } from '@armrest/shared';
import { findControlAt, getEdgeDistance, isFaceButton, type GamepadControl } from './gamepadLayout';
import {
  isTap,
  measureDistance,
  moveTouch,
  startTouch,
  subtractPoints,
  TAP_MAX_DISTANCE_PT,
  type Point,
  type TouchUpdate,
  type TrackedTouch,
} from './touchTracking';

const STICK_TRAVEL_PT = 48;
// A finger drifts while it holds a trigger, which must not ease it off.
const TRIGGER_DEAD_ZONE_PT = 14;
const TRIGGER_TRAVEL_PT = 60;
// Each ratio is relative to the control's size.
const FACE_BUTTON_OVERLAP_RATIO = 0.3;
const DPAD_DEAD_ZONE_RATIO = 0.08;
const STICK_DEAD_ZONE = 0.12;
// A diagonal spans 30° and a straight direction 60°, so a menu gets no accidental diagonal.
const DPAD_MIN_COMPONENT = Math.sin(Math.PI / 6);

export const STICKS = {
  leftStick: { xAxis: 'LX', yAxis: 'LY', button: 'L3' },
  rightStick: { xAxis: 'RX', yAxis: 'RY', button: 'R3' },
} as const;
export type StickId = keyof typeof STICKS;
const STICK_IDS: StickId[] = ['leftStick', 'rightStick'];

/** A touch remains bound to its control until it ends, also outside the control's frame. */
export interface GamepadTouch extends TrackedTouch {
  control: GamepadControl;
  /** The face buttons under a thumb that is between two of them. */
  overlappedButtons: GamepadButton[];
}

export interface GamepadInput {
  pressedButtons: GamepadButton[];
  axes: Record<GamepadAxis, number>;
}

export const NEUTRAL_INPUT: GamepadInput = {
  pressedButtons: [],
  axes: { LX: 0, LY: 0, RX: 0, RY: 0, LT: 0, RT: 0 },
};

export function advanceGamepadTouches(
  touches: readonly GamepadTouch[],
  update: TouchUpdate,
  controls: readonly GamepadControl[],
): GamepadTouch[] {
  const { phase, id, position } = update;
  if (phase === 'move') {
    return touches.map((touch) =>
      touch.id === id ? slideTouch(touch, position, controls) : touch,
    );
  }
  const otherTouches = touches.filter((touch) => touch.id !== id);
  const control = phase === 'down' && findControlAt(controls, position);
  return control
    ? [...otherTouches, { ...startTouch(update), control, overlappedButtons: [] }]
    : otherTouches;
}

/** A thumb can roll from one face button to the next, and presses both on the way. */
function slideTouch(
  touch: GamepadTouch,
  position: Point,
  controls: readonly GamepadControl[],
): GamepadTouch {
  const movedTouch = moveTouch(touch, position);
  // A thumb that only lands between two buttons presses the nearer one.
  if (!isFaceButton(touch.control) || movedTouch.maxDistancePt < TAP_MAX_DISTANCE_PT)
    return movedTouch;
  const faceButtons = controls.filter(isFaceButton);
  return {
    ...movedTouch,
    control: findControlAt(faceButtons, position) ?? touch.control,
    overlappedButtons: faceButtons
      .filter(
        (button) => getEdgeDistance(button, position) <= button.width * FACE_BUTTON_OVERLAP_RATIO,
      )
      .map(({ id }) => id),
  };
}

/** The stick button that `update` clicks with a tap. `touches` is the state before `update`. */
export function getStickClick(
  touches: readonly GamepadTouch[],
  update: TouchUpdate,
): GamepadButton | null {
  const touch = touches.find(({ id }) => id === update.id);
  if (update.phase !== 'up' || !touch) return null;
  const { id } = touch.control;
  if (id !== 'leftStick' && id !== 'rightStick') return null;
  const isClick =
    isTap(moveTouch(touch, update.position), update.timeMs) &&
    hasOriginOnControl(touch) &&
    listStickTouches(touches, id).length === 1;
  return isClick ? STICKS[id].button : null;
}

/** How far to draw a stick from its resting position, so that it is centred under the thumb. */
export function getStickOffset(touches: readonly GamepadTouch[], stickId: StickId): Point {
  const [touch] = listStickTouches(touches, stickId);
  if (touch?.control.id !== stickId) return { x: 0, y: 0 };
  return subtractPoints(touch.origin, touch.control.center);
}

/** Derives the state from the active touches alone, so the pad is neutral when there are none. */
export function getGamepadInput(touches: readonly GamepadTouch[]): GamepadInput {
  const buttons = touches.flatMap(listTouchedButtons);
  const axes = { ...NEUTRAL_INPUT.axes };
  for (const touch of touches) {
    const { id } = touch.control;
    if (id === 'LT' || id === 'RT') axes[id] = Math.max(axes[id], getTriggerValue(touch));
  }
  for (const stickId of STICK_IDS) {
    const [steeringTouch, ...otherTouches] = listStickTouches(touches, stickId);
    if (!steeringTouch) continue;
    const { xAxis, yAxis, button } = STICKS[stickId];
    const { x, y } = getStickDeflection(steeringTouch);
    axes[xAxis] = x;
    axes[yAxis] = y;
    // A second finger on a stick holds its click while the first one steers.
    if (otherTouches.some(hasOriginOnControl)) buttons.push(button);
  }
  return { pressedButtons: [...new Set(buttons)], axes };
}

function listTouchedButtons(touch: GamepadTouch): GamepadButton[] {
  const { id } = touch.control;
  switch (id) {
    case 'dpad':
      return getDpadButtons(touch);
    case 'leftStick':
    case 'rightStick':
    case 'LT':
    case 'RT':
    case 'quickMenu':
      return [];
    default:
      return [id, ...touch.overlappedButtons];
  }
}

/** A touch on L3 or R3 also steers, so that one thumb can hold the click while it moves the stick. */
function listStickTouches(touches: readonly GamepadTouch[], stickId: StickId): GamepadTouch[] {
  return touches.filter(
    ({ control }) => control.id === stickId || control.id === STICKS[stickId].button,
  );
}

/** A touch beside a stick can be a missed button, so it steers but never clicks. */
function hasOriginOnControl({ control, origin }: GamepadTouch): boolean {
  return getEdgeDistance(control, origin) <= 0;
}

/** Measures from the touch's origin, because the player cannot feel the stick's centre. */
function getStickDeflection({ origin, position }: GamepadTouch): Point {
  const { x, y } = subtractPoints(position, origin);
  const distancePt = Math.hypot(x, y);
  const travel = Math.min(distancePt / STICK_TRAVEL_PT, 1);
  if (travel <= STICK_DEAD_ZONE) return { x: 0, y: 0 };
  const magnitude = (travel - STICK_DEAD_ZONE) / (1 - STICK_DEAD_ZONE);
  return { x: (x / distancePt) * magnitude, y: (y / distancePt) * magnitude };
}

/** A press anywhere is a full pull. Any direction eases it, because a trigger is at the screen's edge. */
function getTriggerValue({ origin, position }: GamepadTouch): number {
  const easedPt = Math.max(measureDistance(position, origin) - TRIGGER_DEAD_ZONE_PT, 0);
  return Math.max(1 - easedPt / TRIGGER_TRAVEL_PT, 0);
}

function getDpadButtons({ control, position }: GamepadTouch): GamepadButton[] {
  const { x, y } = subtractPoints(position, control.center);
  const distancePt = Math.hypot(x, y);
  if (distancePt < control.width * DPAD_DEAD_ZONE_RATIO) return [];
  const buttons: GamepadButton[] = [];
  if (Math.abs(y) / distancePt > DPAD_MIN_COMPONENT) buttons.push(y > 0 ? 'DOWN' : 'UP');
  if (Math.abs(x) / distancePt > DPAD_MIN_COMPONENT) buttons.push(x > 0 ? 'RIGHT' : 'LEFT');
  return buttons;
}
