import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a 320 pt phone, and on a wider one whose large system text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
