/** `face` is the cluster of A, B, X and Y. */
export type SlotId =
  | 'LT'
  | 'LB'
  | 'leftStick'
  | 'L3'
  | 'dpad'
  | 'BACK'
  | 'GUIDE'
  | 'quickMenu'
  | 'START'
  | 'RB'
  | 'RT'
  | 'face'
  | 'rightStick'
  | 'R3';

type Slot = readonly [id: SlotId, centerX: number, centerY: number, width: number, height: number];

/** An arrangement in points. On a wider surface, `left` and `right` align with its edges. */
export interface GamepadTemplate {
  width: number;
  height: number;
  left: Slot[];
  center: Slot[];
  right: Slot[];
}

export type FormFactor = 'portrait' | 'landscape' | 'tablet';

/** `compact` replaces `regular` where a control of 50 pt would shrink below 44 pt. */
export type TemplateSet = Record<
  FormFactor,
  { regular: GamepadTemplate; compact?: GamepadTemplate }
>;
