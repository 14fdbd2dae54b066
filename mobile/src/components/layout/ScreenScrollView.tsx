import { use, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { IsFormSheetContext } from './useFormSheet';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';

/** A screen's scrolling content, with the gutter, the gap and clearance for the tab bar. */
export function ScreenScrollView(scrollViewProps: ScrollViewProps) {
  const paddingBottom = useBottomPadding();
  const toastStore = use(AppRuntimeContext)?.toastStore;
  const [viewportHeight, setViewportHeight] = useState(0);
  // The content keeps its height while a toast shortens the viewport, so centred content does not
  // move. A form sheet has its toast outside, and shrinks with its content.
  const minHeight = use(IsFormSheetContext) ? 0 : viewportHeight;

  function updateViewportHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!toastStore?.getState().toast) setViewportHeight(Math.floor(layout.height));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { minHeight, paddingBottom }]}
      onLayout={updateViewportHeight}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
