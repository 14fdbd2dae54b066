import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { useIsTablet } from '../../hooks/useWindowSize';
import { colors, radii, spacing } from '../../theme';
import { useHasScreenToast } from '../toast/ToastSlot';

/**
 * On a tablet, gives a list of any length the height and the outline of its pane. A phone renders
 * the same elements without the outline, so `children` keep their state when the window is resized.
 */
export function Panel({ children }: { children: ReactNode }) {
  const isTablet = useIsTablet();
  const tabBarLayout = use(TabBarLayoutContext);
  const bottomPadding = useBottomPadding();
  const marginBottom = useHasScreenToast() ? spacing.gap : bottomPadding;
  const tabletStyle = [panelStyles.surface, panelStyles.layout, { marginBottom }];
  return (
    <View style={isTablet ? tabletStyle : panelStyles.phoneLayout}>
      {/* The outline ends above the tab bar, so its content needs no padding for it. */}
      <TabBarLayoutContext value={isTablet ? undefined : tabBarLayout}>
        {children}
      </TabBarLayoutContext>
    </View>
  );
}

export const panelStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.list,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  layout: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    overflow: 'hidden',
  },
  phoneLayout: { flex: 1 },
});
