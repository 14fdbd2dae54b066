import type { TemplateSet } from './gamepadTemplate.types';

export const STANDARD_TEMPLATES: TemplateSet = {
  portrait: {
    regular: {
      width: 360,
      height: 540,
      left: [
        ['LT', 38, 50, 76, 88],
        ['LB', 122, 69, 76, 50],
        ['leftStick', 80, 272, 148, 148],
        ['L3', 150, 352, 50, 50],
        ['dpad', 80, 456, 144, 144],
      ],
      center: [
        ['BACK', 72, 144, 62, 50],
        ['GUIDE', 145, 144, 56, 56],
        ['quickMenu', 215, 144, 56, 56],
        ['START', 288, 144, 62, 50],
      ],
      right: [
        ['RB', 238, 69, 76, 50],
        ['RT', 322, 50, 76, 88],
        ['face', 278, 272, 160, 160],
        ['rightStick', 278, 456, 148, 148],
        ['R3', 210, 376, 50, 50],
      ],
    },
    compact: {
      width: 288,
      height: 340,
      left: [
        ['LT', 31, 42, 62, 84],
        ['LB', 104, 22, 72, 44],
        ['leftStick', 64, 156, 116, 116],
        ['L3', 137, 201, 44, 44],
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
        ['rightStick', 230, 282, 116, 116],
        ['R3', 153, 247, 44, 44],
      ],
    },
  },
  // The top centre stays free for the large pad's toolbar, and for a toast below it.
  landscape: {
    regular: {
      width: 734,
      height: 352,
      left: [
        ['LT', 46, 40, 92, 80],
        ['LB', 146, 25, 92, 50],
        ['leftStick', 80, 180, 160, 160],
        ['L3', 122, 322, 50, 50],
        ['dpad', 240, 278, 148, 148],
      ],
      center: [
        ['BACK', 293, 134, 62, 50],
        ['GUIDE', 367, 134, 56, 56],
        ['START', 441, 134, 62, 50],
        ['quickMenu', 367, 202, 56, 50],
      ],
      right: [
        ['RB', 588, 25, 92, 50],
        ['RT', 688, 40, 92, 80],
        ['face', 647, 182, 174, 174],
        ['rightStick', 490, 278, 148, 148],
        ['R3', 612, 322, 50, 50],
      ],
    },
    compact: {
      width: 504,
      height: 296,
      left: [
        ['LT', 26, 36, 52, 72],
        ['LB', 82, 22, 50, 44],
        ['leftStick', 62, 148, 124, 124],
        ['L3', 78, 270, 44, 44],
        ['dpad', 176, 234, 124, 124],
      ],
      center: [
        ['BACK', 196, 120, 48, 44],
        ['GUIDE', 252, 120, 48, 48],
        ['START', 308, 120, 48, 44],
        ['quickMenu', 252, 172, 48, 44],
      ],
      right: [
        ['RB', 422, 22, 50, 44],
        ['RT', 478, 36, 52, 72],
        ['face', 437, 148, 134, 134],
        ['rightStick', 328, 236, 120, 120],
        ['R3', 426, 270, 44, 44],
      ],
    },
  },
  // A thumb cannot reach the centre of a tablet.
  tablet: {
    regular: {
      width: 520,
      height: 544,
      left: [
        ['LT', 46, 40, 92, 80],
        ['LB', 146, 55, 92, 50],
        ['BACK', 31, 122, 62, 50],
        ['GUIDE', 108, 122, 56, 56],
        ['leftStick', 87, 254, 160, 160],
        ['L3', 182, 346, 50, 50],
        ['dpad', 87, 444, 148, 148],
      ],
      center: [],
      right: [
        ['RB', 374, 55, 92, 50],
        ['RT', 474, 40, 92, 80],
        ['quickMenu', 412, 122, 56, 56],
        ['START', 489, 122, 62, 50],
        ['face', 433, 254, 174, 174],
        ['rightStick', 433, 444, 148, 148],
        ['R3', 338, 512, 50, 50],
      ],
    },
  },
};
