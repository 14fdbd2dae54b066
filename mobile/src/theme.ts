import { Platform, type TextStyle } from 'react-native';

/** `color` is a six-digit hex colour, and `opacity` ranges from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  screen: '#1a1d22',
  panel: '#15181d',
  card: '#2b2f37',
  key: '#262a31',
  field: '#0e1013',
  raised: '#33363e',
  overlay: applyOpacity('#0e1013', 0.8),
  backdrop: applyOpacity('#000000', 0.5),
  sheen: applyOpacity('#dbe8ff', 0.07),
  fill: applyOpacity('#ffffff', 0.09),
  border: applyOpacity('#ffffff', 0.09),
  borderStrong: applyOpacity('#ffffff', 0.16),
  divider: applyOpacity('#ffffff', 0.06),
  text: '#f0f2f6',
  textSecondary: '#aeb3bc',
  textOnAccent: '#071021',
  brand: '#8ab8ff',
  positive: '#4ade80',
  caution: '#fbbf24',
  danger: '#ffa0a0',
  violet: '#b9a3fc',
  orange: '#ff9f6a',
} as const;

export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { tile: 11, control: 14, list: 18, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  tabBarHeight: 64,
  formMaxWidth: 520,
  // Android's own definition of a tablet. Every iPad is above it, and every iPhone below.
  tabletMinSide: 600,
  twoColumnMinWidth: 700,
  contentMaxWidth: 1200,
} as const;

export const shadows = {
  card: '0 8px 20px rgba(0, 0, 0, 0.22)',
  litEdge: 'inset 0 1px 0 rgba(255, 255, 255, 0.12)',
  floating: '0 10px 28px rgba(0, 0, 0, 0.5)',
} as const;

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 26, lineHeight: 31, fontWeight: '700', letterSpacing: -0.6 },
  reading: {
    fontSize: 27,
    lineHeight: 32,
    fontWeight: '700',
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontSize: 21, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 17 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  mono: { fontSize: 12.5, lineHeight: 17, fontFamily: MONOSPACE_FONT },
} satisfies Record<string, TextStyle>;

export const motion = {
  press: { duration: 90 },
  ease: { duration: 350 },
  spring: { damping: 32, stiffness: 380, mass: 1 },
} as const;
