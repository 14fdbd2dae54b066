import type { TemplateSet } from './gamepadTemplate.types';

/** A large D-pad and large face buttons, without sticks or triggers. */
export const RETRO_TEMPLATES: TemplateSet = {
  portrait: {
    regular: {
      width: 288,
      height: 340,
      left: [
        ['LB', 60, 22, 120, 44],
        ['dpad', 68, 240, 136, 136],
      ],
      center: [
        ['BACK', 54, 96, 44, 44],
        ['GUIDE', 114, 96, 44, 44],
        ['quickMenu', 174, 96, 44, 44],
        ['START', 234, 96, 44, 44],
      ],
      right: [
        ['RB', 228, 22, 120, 44],
        ['face', 218, 240, 140, 140],
      ],
    },
  },
  // The top centre stays free for the large pad's toolbar, and for a toast below it.
  landscape: {
    regular: {
      width: 504,
      height: 296,
      left: [
        ['LB', 53, 22, 106, 44],
        ['dpad', 98, 190, 196, 196],
      ],
      center: [
        ['GUIDE', 252, 120, 48, 48],
        ['quickMenu', 252, 180, 48, 44],
        ['BACK', 220, 266, 52, 44],
        ['START', 284, 266, 52, 44],
      ],
      right: [
        ['RB', 451, 22, 106, 44],
        ['face', 404, 190, 200, 200],
      ],
    },
  },
  tablet: {
    regular: {
      width: 520,
      height: 480,
      left: [
        ['LB', 70, 28, 140, 56],
        ['BACK', 31, 104, 62, 50],
        ['GUIDE', 108, 104, 56, 56],
        ['dpad', 104, 276, 208, 208],
      ],
      center: [],
      right: [
        ['RB', 450, 28, 140, 56],
        ['quickMenu', 412, 104, 56, 56],
        ['START', 489, 104, 62, 50],
        ['face', 416, 276, 208, 208],
      ],
    },
  },
};
