import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsFormSheetContext, useIsAboveTabs } from './useFormSheet';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../hooks/useWindowSize';
import { useBottomPadding, useTabBarOffset } from '../../hooks/useTabBarLayout';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';
import { ScreenBackground } from './ScreenBackground';
import { PaneWidthContext } from './SplitView';

const FORM_SHEET_WIDTH_PT = 620;

interface Props {
  /** The opaque panel colour without glows, for the controller. */
  isFlat?: boolean;
  /** For a screen of one column, which a tablet shows as a form sheet: a card that fits it. */
  isNarrow?: boolean;
  children: ReactNode;
}

/**
 * The root of every screen: background, top and side safe areas, width limit, keyboard, toasts.
 * Both layouts use one element tree, so `children` keep their state when the window is resized.
 */
export function ScreenFrame({ isFlat = false, isNarrow = false, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const isFormSheet = useIsTablet() && isNarrow;
  // Above the tabs a form sheet is top-aligned, so a change of height does not move its header.
  const isCentered = !useIsAboveTabs();
  const tabBarOffset = useTabBarOffset();
  const bottomPadding = useBottomPadding();
  const marginBottom = useIsKeyboardVisible() ? spacing.sm : bottomPadding;
  const paddingTop = isFormSheet ? top : Math.max(top, spacing.gap);
  const contentStyle = isFormSheet
    ? formSheetStyles.card
    : [styles.content, isNarrow && styles.narrowContent];

  return (
    <ScreenBackground variant={isFlat ? 'flat' : 'glowing'} isFormSheet={isFormSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.safeArea, { paddingTop, paddingLeft: left, paddingRight: right }]}
      >
        {isFormSheet && (
          <View style={[formSheetStyles.toastArea, isCentered && formSheetStyles.spacer]}>
            <ToastSlot placement="formSheet" style={formSheetStyles.toastSlot} />
          </View>
        )}
        <View style={contentStyle}>
          <PaneWidthContext value={isFormSheet ? FORM_SHEET_WIDTH_PT : null}>
            <IsFormSheetContext value={isFormSheet}>{children}</IsFormSheetContext>
          </PaneWidthContext>
          <ToastSlot placement="screen" style={[styles.toastSlot, { marginBottom }]} />
        </View>
        {isFormSheet && <View style={[formSheetStyles.spacer, { minHeight: tabBarOffset }]} />}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth },
  narrowContent: { maxWidth: sizes.formMaxWidth },
  // The border marks where the scrolling content ends.
  toastSlot: {
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
});

const formSheetStyles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: FORM_SHEET_WIDTH_PT,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.screen,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  toastArea: { width: FORM_SHEET_WIDTH_PT, minHeight: 68 },
  toastSlot: { position: 'absolute', bottom: spacing.sm, width: '100%' },
  spacer: { flex: 1 },
});
