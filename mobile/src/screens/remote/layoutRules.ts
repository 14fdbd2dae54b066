import { sizes } from '../../theme';

/** Below this height, the ring's direction keys are smaller than a touch target. */
export const MIN_KEYPAD_HEIGHT_PT = 210;
const MAX_RING_DIAMETER_PT = 560;
const PREFERRED_RING_DIAMETER_PT = 185;
// The heights of the rows around the ring, with the gaps between them.
const TV_BAR_HEIGHT_PT = 68;
const KEY_ROW_HEIGHT_PT = 72;
const SELECTOR_HEIGHT_PT = 58;
const EXTRAS_HEIGHT_PT = 134;
const CHANNEL_PAD_HEIGHT_PT = 260;
const KEY_LABELS_HEIGHT_PT = 28;
/** The sum of the lines of text in those rows, which grow with the system font. */
const TEXT_HEIGHT_PT = 90;

const MAX_FONT_SCALE = 1.6;

export const ROCKER_WIDTH_PER_DIAMETER = 0.29;
export const ROCKER_GAP_PER_DIAMETER = 0.08;
const KEYPAD_WIDTH_PER_DIAMETER = 1 + ROCKER_GAP_PER_DIAMETER + ROCKER_WIDTH_PER_DIAMETER;

export interface Size {
  width: number;
  height: number;
}

/** Decides what fits into `size` without scrolling. */
export function planRemoteLayout(
  { width, height }: Size,
  { hasSelector, fontScale }: { hasSelector: boolean; fontScale: number },
) {
  const textGrowth = TEXT_HEIGHT_PT * (Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) - 1);
  const heightBelowTvBar = height - TV_BAR_HEIGHT_PT - textGrowth;
  const isTablet = width >= sizes.twoColumnMinWidth;

  if (isTablet && width > height) {
    // With a selector there are two devices, and a tablet shows the extras of both.
    const extrasHeight = EXTRAS_HEIGHT_PT * (hasSelector ? 2 : 1);
    return {
      isTablet,
      isSideBySide: true,
      hasInlineExtras: heightBelowTvBar >= extrasHeight,
      hasChannelPad: heightBelowTvBar >= extrasHeight + CHANNEL_PAD_HEIGHT_PT,
      hasKeyLabels: true,
    };
  }
  const spareHeight = heightBelowTvBar - KEY_ROW_HEIGHT_PT - PREFERRED_RING_DIAMETER_PT;
  const inlineHeight = EXTRAS_HEIGHT_PT + (hasSelector ? SELECTOR_HEIGHT_PT : 0);
  const hasInlineExtras = spareHeight >= inlineHeight;
  const usedHeight = hasInlineExtras ? inlineHeight : SELECTOR_HEIGHT_PT;
  return {
    isTablet,
    isSideBySide: false,
    hasInlineExtras,
    hasChannelPad: isTablet,
    hasKeyLabels: spareHeight - usedHeight >= KEY_LABELS_HEIGHT_PT,
  };
}

/** The largest ring that fits into `size` beside the rocker. */
export function fitRingDiameter({ width, height }: Size): number {
  const diameter = Math.min(width / KEYPAD_WIDTH_PER_DIAMETER, height, MAX_RING_DIAMETER_PT);
  return Math.floor(diameter);
}
