import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.gap);
}

/** The padding that keeps a screen's last row clear of the tab bar, or else of the home bar. */
export function useBottomPadding(): number {
  const isInsideTabs = use(TabBarLayoutContext) !== undefined;
  return useTabBarOffset() + (isInsideTabs ? sizes.tabBarHeight + spacing.gap : spacing.xs);
}
