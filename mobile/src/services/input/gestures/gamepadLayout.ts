import type { Preferences } from '../../../types/preferences.types';
import type { FormFactor, GamepadTemplate, SlotId } from './gamepadTemplate.types';
import { RETRO_TEMPLATES } from './retroTemplates';
import { STANDARD_TEMPLATES } from './standardTemplates';
import { subtractPoints, type Point } from './touchTracking';

// Below this scale, the smallest control of a regular template is under 44 pt.
const MIN_REGULAR_SCALE = 44 / 50;
// A larger control would be beyond a thumb's reach.
const MAX_SCALE = 1.15;
// No phone has both of these, in either orientation.
const MIN_TABLET_SURFACE = { width: 560, height: 480 };
const FACE_BUTTON_SIZE_RATIO = 0.36;
// The player watches the TV, so a touch this far outside a control still hits it.
const HIT_SLOP_PT = 16;
// A stick centres under the thumb, so it takes the free space around it, and around L3 or R3.
const HIT_SLOP_OVERRIDES_PT: Partial<Record<ControlId, number>> = {
  leftStick: 100,
  rightStick: 100,
  dpad: 32,
  L3: 0,
  R3: 0,
};

const TEMPLATES_BY_LAYOUT = { standard: STANDARD_TEMPLATES, retro: RETRO_TEMPLATES };

const FACE_BUTTON_DIRECTIONS = [
  { id: 'Y', x: 0, y: -1 },
  { id: 'X', x: -1, y: 0 },
  { id: 'B', x: 1, y: 0 },
  { id: 'A', x: 0, y: 1 },
] as const;

export type PadLayout = Preferences['padLayout'];
export type FaceButtonId = (typeof FACE_BUTTON_DIRECTIONS)[number]['id'];
export type ControlId = Exclude<SlotId, 'face'> | FaceButtonId;

export interface Size {
  width: number;
  height: number;
}

export interface GamepadControl extends Size {
  id: ControlId;
  center: Point;
}

export function isFaceButton(
  control: GamepadControl,
): control is GamepadControl & { id: FaceButtonId } {
  return FACE_BUTTON_DIRECTIONS.some(({ id }) => id === control.id);
}

function getScale(template: GamepadTemplate, surface: Size): number {
  return Math.min(surface.width / template.width, surface.height / template.height, MAX_SCALE);
}

function getFormFactor({ width, height }: Size): FormFactor {
  if (width >= MIN_TABLET_SURFACE.width && height >= MIN_TABLET_SURFACE.height) return 'tablet';
  return width > height ? 'landscape' : 'portrait';
}

function selectTemplate(surface: Size, layout: PadLayout): GamepadTemplate {
  const { regular, compact } = TEMPLATES_BY_LAYOUT[layout][getFormFactor(surface)];
  return compact && getScale(regular, surface) < MIN_REGULAR_SCALE ? compact : regular;
}

function buildFaceButtons(center: Point, clusterSize: number): GamepadControl[] {
  const size = clusterSize * FACE_BUTTON_SIZE_RATIO;
  const offset = (clusterSize - size) / 2;
  return FACE_BUTTON_DIRECTIONS.map(({ id, x, y }) => ({
    id,
    center: { x: center.x + x * offset, y: center.y + y * offset },
    width: size,
    height: size,
  }));
}

/** The frames that both the drawing and the hit test use. */
export function buildGamepadLayout(surface: Size, layout: PadLayout): GamepadControl[] {
  const template = selectTemplate(surface, layout);
  const scale = getScale(template, surface);
  const spareWidth = surface.width - template.width * scale;
  const spareHeight = surface.height - template.height * scale;
  // A phone is held at its bottom, and a tablet at the middle of its sides.
  const offsetY = getFormFactor(surface) === 'tablet' ? spareHeight / 2 : spareHeight;

  function buildGroup(slots: GamepadTemplate['left'], offsetX: number): GamepadControl[] {
    return slots.flatMap(([id, centerX, centerY, width, height]) => {
      const center = { x: offsetX + centerX * scale, y: offsetY + centerY * scale };
      if (id === 'face') return buildFaceButtons(center, width * scale);
      return { id, center, width: width * scale, height: height * scale };
    });
  }

  return [
    ...buildGroup(template.left, 0),
    ...buildGroup(template.center, spareWidth / 2),
    ...buildGroup(template.right, spareWidth),
  ];
}

/** The distance is negative inside the control. A control with equal sides counts as a circle. */
export function getEdgeDistance(
  { center, width, height }: GamepadControl,
  position: Point,
): number {
  const { x, y } = subtractPoints(position, center);
  if (width === height) return Math.hypot(x, y) - width / 2;
  return Math.max(Math.abs(x) - width / 2, Math.abs(y) - height / 2);
}

export function findControlAt(
  controls: readonly GamepadControl[],
  position: Point,
): GamepadControl | undefined {
  return controls
    .filter(
      (control) =>
        getEdgeDistance(control, position) <= (HIT_SLOP_OVERRIDES_PT[control.id] ?? HIT_SLOP_PT),
    )
    .sort((first, second) => getEdgeDistance(first, position) - getEdgeDistance(second, position))
    .at(0);
}
