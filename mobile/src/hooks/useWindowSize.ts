import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

const MIN_REGULAR_WIDTH_PT = 350;
const MAX_REGULAR_FONT_SCALE = 1.25;

/** True when the window has room for two columns. A phone in landscape is too short. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.twoColumnMinWidth && height >= sizes.tabletMinSide;
}

/** True on a 320 pt phone, and on a wider one whose large system text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PT;
}

/** True when the system text is too large for a button to share a row with it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Whether a row with a button also fits an icon. With large text, the button has its own line. */
export function useCanFitRowIcon(): boolean {
  const isNarrowWindow = useIsNarrowWindow();
  return useHasLargeText() || !isNarrowWindow;
}
