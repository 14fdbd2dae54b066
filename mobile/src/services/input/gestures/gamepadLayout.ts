import {
  LANDSCAPE_TEMPLATES,
  PORTRAIT_TEMPLATES,
  type GamepadTemplate,
  type SlotId,
} from './gamepadTemplates';
import { subtractPoints, type Point } from './touchTracking';

// Below this scale, the smallest control of a regular template is under 44 pt.
const MIN_REGULAR_SCALE = 44 / 50;
// A larger control would be beyond a thumb's reach on a tablet.
const MAX_SCALE = 1.4;
const FACE_BUTTON_SIZE_RATIO = 0.36;
// The player watches the TV, so a touch this far outside a control still hits it.
const HIT_SLOP_PT = 16;

const FACE_BUTTON_DIRECTIONS = [
  { id: 'Y', x: 0, y: -1 },
  { id: 'X', x: -1, y: 0 },
  { id: 'B', x: 1, y: 0 },
  { id: 'A', x: 0, y: 1 },
] as const;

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

export function isFaceButton(control: GamepadControl): boolean {
  return FACE_BUTTON_DIRECTIONS.some(({ id }) => id === control.id);
}

function getScale(template: GamepadTemplate, surface: Size): number {
  return Math.min(surface.width / template.width, surface.height / template.height, MAX_SCALE);
}

function selectTemplate(surface: Size): GamepadTemplate {
  const { regular, compact } =
    surface.width > surface.height ? LANDSCAPE_TEMPLATES : PORTRAIT_TEMPLATES;
  return getScale(regular, surface) >= MIN_REGULAR_SCALE ? regular : compact;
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

/** The frames that both the drawing and the hit test use. Spare height stays at the top. */
export function buildGamepadLayout(surface: Size): GamepadControl[] {
  const template = selectTemplate(surface);
  const scale = getScale(template, surface);
  const spareWidth = surface.width - template.width * scale;
  const spareHeight = surface.height - template.height * scale;

  function buildGroup(slots: GamepadTemplate['left'], offsetX: number): GamepadControl[] {
    return slots.flatMap(([id, centerX, centerY, width, height]) => {
      const center = { x: offsetX + centerX * scale, y: spareHeight + centerY * scale };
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
function getEdgeDistance({ center, width, height }: GamepadControl, position: Point): number {
  const { x, y } = subtractPoints(position, center);
  if (width === height) return Math.hypot(x, y) - width / 2;
  return Math.max(Math.abs(x) - width / 2, Math.abs(y) - height / 2);
}

export function findControlAt(
  controls: readonly GamepadControl[],
  position: Point,
): GamepadControl | undefined {
  return controls
    .filter((control) => getEdgeDistance(control, position) <= HIT_SLOP_PT)
    .sort((first, second) => getEdgeDistance(first, position) - getEdgeDistance(second, position))
    .at(0);
}
