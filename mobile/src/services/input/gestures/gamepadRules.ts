import type { GamepadAxis, GamepadButton } from '@armrest/shared';
import { findControlAt, isFaceButton, type GamepadControl } from './gamepadLayout';
import {
  isTap,
  moveTouch,
  startTouch,
  subtractPoints,
  type Point,
  type TouchUpdate,
  type TrackedTouch,
} from './touchTracking';

// Each ratio is relative to the control's size.
const STICK_TRAVEL_RATIO = 1 / 3;
const TRIGGER_TRAVEL_RATIO = 0.8;
const DPAD_DEAD_ZONE_RATIO = 0.08;
const STICK_DEAD_ZONE = 0.12;
// A diagonal spans 30° and a straight direction 60°, so a menu gets no accidental diagonal.
const DPAD_MIN_COMPONENT = Math.sin(Math.PI / 6);

export const STICKS = {
  leftStick: { xAxis: 'LX', yAxis: 'LY', button: 'L3' },
  rightStick: { xAxis: 'RX', yAxis: 'RY', button: 'R3' },
} as const;

/** A touch remains bound to its control until it ends, also outside the control's frame. */
export interface GamepadTouch extends TrackedTouch {
  control: GamepadControl;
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
  return control ? [...otherTouches, { ...startTouch(update), control }] : otherTouches;
}

/** A thumb can slide from one face button to the next without lifting. */
function slideTouch(
  touch: GamepadTouch,
  position: Point,
  controls: readonly GamepadControl[],
): GamepadTouch {
  const candidates = isFaceButton(touch.control) ? controls.filter(isFaceButton) : [];
  const control = findControlAt(candidates, position) ?? touch.control;
  return { ...moveTouch(touch, position), control };
}

/** The stick button that `update` clicks with a tap. `touches` is the state before `update`. */
export function getStickClick(
  touches: readonly GamepadTouch[],
  update: TouchUpdate,
): GamepadButton | null {
  const touch = touches.find(({ id }) => id === update.id);
  if (update.phase !== 'up' || !touch) return null;
  if (!isTap(moveTouch(touch, update.position), update.timeMs)) return null;
  const { id } = touch.control;
  const isStick = id === 'leftStick' || id === 'rightStick';
  return isStick && isFirstOnControl(touches, touch) ? STICKS[id].button : null;
}

/** Derives the state from the active touches alone, so the pad is neutral when there are none. */
export function getGamepadInput(touches: readonly GamepadTouch[]): GamepadInput {
  const buttons: GamepadButton[] = [];
  const axes = { ...NEUTRAL_INPUT.axes };
  for (const touch of touches) {
    const { id } = touch.control;
    if (id === 'dpad') buttons.push(...getDpadButtons(touch));
    else if (id === 'LT' || id === 'RT') axes[id] = Math.max(axes[id], getTriggerValue(touch));
    else if (id !== 'leftStick' && id !== 'rightStick') buttons.push(id);
    // A second finger on a stick holds its click while the first one steers.
    else if (!isFirstOnControl(touches, touch)) buttons.push(STICKS[id].button);
    else {
      const { x, y } = getStickDeflection(touch);
      axes[STICKS[id].xAxis] = x;
      axes[STICKS[id].yAxis] = y;
    }
  }
  return { pressedButtons: [...new Set(buttons)], axes };
}

function isFirstOnControl(touches: readonly GamepadTouch[], touch: GamepadTouch): boolean {
  return touches.find(({ control }) => control.id === touch.control.id) === touch;
}

/** Measures from the touch's origin, because the player cannot feel the stick's centre. */
function getStickDeflection({ control, origin, position }: GamepadTouch): Point {
  const { x, y } = subtractPoints(position, origin);
  const distancePt = Math.hypot(x, y);
  const travel = Math.min(distancePt / (control.width * STICK_TRAVEL_RATIO), 1);
  if (travel <= STICK_DEAD_ZONE) return { x: 0, y: 0 };
  const magnitude = (travel - STICK_DEAD_ZONE) / (1 - STICK_DEAD_ZONE);
  return { x: (x / distancePt) * magnitude, y: (y / distancePt) * magnitude };
}

function getTriggerValue({ control, position }: GamepadTouch): number {
  const depthPt = position.y - (control.center.y - control.height / 2);
  return Math.min(Math.max(depthPt / (control.height * TRIGGER_TRAVEL_RATIO), 0), 1);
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
