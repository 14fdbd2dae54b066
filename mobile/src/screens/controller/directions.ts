export const DIRECTIONS = [
  { button: 'UP', icon: 'chevron-up' },
  { button: 'DOWN', icon: 'chevron-down' },
  { button: 'LEFT', icon: 'chevron-left' },
  { button: 'RIGHT', icon: 'chevron-right' },
] as const;

export type Direction = (typeof DIRECTIONS)[number];
