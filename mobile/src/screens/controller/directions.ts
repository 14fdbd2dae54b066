export const DIRECTIONS = ['UP', 'DOWN', 'LEFT', 'RIGHT'] as const;

export const DIRECTION_ICONS = {
  UP: 'chevron-up',
  DOWN: 'chevron-down',
  LEFT: 'chevron-left',
  RIGHT: 'chevron-right',
} as const;
