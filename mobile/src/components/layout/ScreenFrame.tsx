import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../hooks/useWindowSize';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';
import { ScreenBackground } from './ScreenBackground';
import { PaneWidthContext } from './SplitView';

const FORM_SHEET_WIDTH_PT = 620;
const FORM_SHEET_MAX_HEIGHT_PT = 940;

interface Props {
  /** The opaque panel colour without glows, for the controller. */
  isFlat?: boolean;
  /** For a screen of one column, which a tablet shows as a form sheet: a centred card. */
  isNarrow?: boolean;
  /** Gives that sheet its maximum height, for a virtualized list, which has none of its own. */
  isTall?: boolean;
  children: ReactNode;
}

/**
 * The root of every screen: background, top and side safe areas, width limit, keyboard, toasts.
 * Both layouts use one element tree, so `children` keep their state when the window is resized.
 */
export function ScreenFrame({ isFlat = false, isNarrow = false, isTall = false, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFormSheet = useIsTablet() && isNarrow;
  const bottomPadding = useBottomPadding();
  const marginBottom = useIsKeyboardVisible() ? spacing.sm : bottomPadding;
  const paddingTop = isFormSheet ? top : Math.max(top, spacing.gap);
  const contentStyle = isFormSheet
    ? [formSheetStyles.card, isTall && formSheetStyles.tallCard]
    : [styles.content, isNarrow && styles.narrowContent];

  return (
    <ScreenBackground variant={isFlat ? 'flat' : 'glowing'} isFormSheet={isFormSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.safeArea, { paddingTop, paddingLeft: left, paddingRight: right }]}
      >
        {isFormSheet && (
          <View style={formSheetStyles.toastArea}>
            <ToastSlot placement="formSheet" style={formSheetStyles.toastSlot} />
          </View>
        )}
        <View style={contentStyle}>
          <PaneWidthContext value={isFormSheet ? FORM_SHEET_WIDTH_PT : null}>
            {children}
          </PaneWidthContext>
          <ToastSlot placement="screen" style={[styles.toastSlot, { marginBottom }]} />
        </View>
        {isFormSheet && (
          <View style={[formSheetStyles.spacer, { minHeight: bottom + spacing.gap }]} />
        )}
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
    maxHeight: FORM_SHEET_MAX_HEIGHT_PT,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.screen,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  tallCard: { height: FORM_SHEET_MAX_HEIGHT_PT },
  toastArea: { flex: 1, width: FORM_SHEET_WIDTH_PT, minHeight: 68 },
  toastSlot: { position: 'absolute', bottom: spacing.sm, width: '100%' },
  spacer: { flex: 1 },
});
