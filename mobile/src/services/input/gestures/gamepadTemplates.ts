/** `face` is the cluster of A, B, X and Y. */
export type SlotId =
  | 'LT'
  | 'LB'
  | 'leftStick'
  | 'dpad'
  | 'BACK'
  | 'GUIDE'
  | 'START'
  | 'RB'
  | 'RT'
  | 'face'
  | 'rightStick';

type Slot = readonly [id: SlotId, centerX: number, centerY: number, width: number, height: number];

/** An arrangement in points. On a wider surface, `left` and `right` align with its edges. */
export interface GamepadTemplate {
  width: number;
  height: number;
  left: Slot[];
  center: Slot[];
  right: Slot[];
}

/** The smallest control is 50 pt in a regular template, and 44 pt in a compact one. */
type TemplatePair = Record<'regular' | 'compact', GamepadTemplate>;

export const PORTRAIT_TEMPLATES: TemplatePair = {
  regular: {
    width: 360,
    height: 540,
    left: [
      ['LT', 38, 50, 76, 88],
      ['LB', 122, 69, 76, 50],
      ['leftStick', 80, 272, 148, 148],
      ['dpad', 80, 456, 144, 144],
    ],
    center: [
      ['BACK', 106, 144, 62, 50],
      ['GUIDE', 180, 144, 56, 56],
      ['START', 254, 144, 62, 50],
    ],
    right: [
      ['RB', 238, 69, 76, 50],
      ['RT', 322, 50, 76, 88],
      ['face', 278, 272, 160, 160],
      ['rightStick', 278, 456, 148, 148],
    ],
  },
  compact: {
    width: 288,
    height: 340,
    left: [
      ['LT', 31, 42, 62, 84],
      ['LB', 104, 22, 72, 44],
      ['leftStick', 64, 156, 116, 116],
      ['dpad', 64, 280, 120, 120],
    ],
    center: [
      ['BACK', 92, 72, 44, 44],
      ['GUIDE', 144, 72, 44, 44],
      ['START', 196, 72, 44, 44],
    ],
    right: [
      ['RB', 184, 22, 72, 44],
      ['RT', 257, 42, 62, 84],
      ['face', 226, 156, 124, 124],
      ['rightStick', 226, 282, 116, 116],
    ],
  },
};

// The top centre stays free for the large pad's toolbar.
export const LANDSCAPE_TEMPLATES: TemplatePair = {
  regular: {
    width: 734,
    height: 352,
    left: [
      ['LT', 46, 40, 92, 80],
      ['LB', 146, 25, 92, 50],
      ['leftStick', 80, 180, 160, 160],
      ['dpad', 240, 278, 148, 148],
    ],
    center: [
      ['BACK', 293, 134, 62, 50],
      ['GUIDE', 367, 134, 56, 56],
      ['START', 441, 134, 62, 50],
    ],
    right: [
      ['RB', 588, 25, 92, 50],
      ['RT', 688, 40, 92, 80],
      ['face', 647, 182, 174, 174],
      ['rightStick', 490, 278, 148, 148],
    ],
  },
  compact: {
    width: 504,
    height: 296,
    left: [
      ['LT', 33, 36, 66, 72],
      ['LB', 104, 22, 64, 44],
      ['leftStick', 62, 148, 124, 124],
      ['dpad', 176, 234, 124, 124],
    ],
    center: [
      ['BACK', 196, 104, 48, 44],
      ['GUIDE', 252, 104, 48, 48],
      ['START', 308, 104, 48, 44],
    ],
    right: [
      ['RB', 400, 22, 64, 44],
      ['RT', 471, 36, 66, 72],
      ['face', 437, 148, 134, 134],
      ['rightStick', 328, 236, 120, 120],
    ],
  },
};
