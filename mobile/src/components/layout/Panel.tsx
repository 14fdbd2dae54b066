import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, radii, spacing } from '../../theme';
import { useHasScreenToast } from '../toast/ToastSlot';

/** For a tablet: gives a list of any length the height and the outline of its pane. */
export function Panel({ children }: { children: ReactNode }) {
  const bottomPadding = useBottomPadding();
  const marginBottom = useHasScreenToast() ? spacing.gap : bottomPadding;
  return (
    <View style={[panelStyles.surface, panelStyles.layout, { marginBottom }]}>
      {/* The panel ends above the tab bar, so its content needs no padding for it. */}
      <TabBarLayoutContext value={undefined}>{children}</TabBarLayoutContext>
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
});
