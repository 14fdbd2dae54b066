import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True when the window has room for two columns. A phone in landscape is too short. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.twoColumnMinWidth && height >= sizes.tabletMinSide;
}
