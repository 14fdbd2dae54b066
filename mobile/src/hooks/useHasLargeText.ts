import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** True when the system text is too large for a button to share a row with it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
