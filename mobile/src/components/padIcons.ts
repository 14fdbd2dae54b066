import type { IconName } from './Icon';

/** One icon for each of the pad's system keys, on every screen. `home` is the keyboard's Home key. */
export const PAD_ICONS = {
  BACK: 'copy',
  GUIDE: 'gamepad',
  START: 'menu',
  quickMenu: 'more-horizontal',
} as const satisfies Record<string, IconName>;

export const DIRECTIONS = ['UP', 'DOWN', 'LEFT', 'RIGHT'] as const;

export const DIRECTION_ICONS = {
  UP: 'chevron-up',
  DOWN: 'chevron-down',
  LEFT: 'chevron-left',
  RIGHT: 'chevron-right',
} as const;
