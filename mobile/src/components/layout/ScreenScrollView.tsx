import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';

/** A screen's scrolling content, with the gutter, the gap and clearance for the tab bar. */
export function ScreenScrollView(scrollViewProps: ScrollViewProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
