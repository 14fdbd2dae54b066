import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';
import { ScreenGlow } from './ScreenGlow';

interface Props {
  /** The opaque panel colour without glows, for the controller. */
  isFlat?: boolean;
  /** On a tablet, centres the content in a form sheet, which one short column can fill. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, width limit, keyboard, toasts. */
export function ScreenFrame({ isFlat = false, isNarrow = false, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const marginBottom = useBottomPadding();
  const isFormSheet = isNarrow && Math.min(width, height) >= sizes.twoColumnMinWidth;
  return (
    <View style={[styles.screen, isFlat && styles.flatScreen]}>
      {!isFlat && <ScreenGlow />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.safeArea,
          { paddingTop: Math.max(top, spacing.gap), paddingLeft: left, paddingRight: right },
          isFormSheet && styles.formSheetArea,
        ]}
      >
        <View
          style={[
            styles.content,
            isNarrow && styles.narrowContent,
            isFormSheet && styles.formSheet,
          ]}
        >
          {children}
          <ToastSlot placement="screen" style={[styles.toastSlot, { marginBottom }]} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  flatScreen: { backgroundColor: colors.panel },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  formSheetArea: { marginBottom: spacing.xl },
  content: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth },
  toastSlot: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
  narrowContent: { maxWidth: sizes.formMaxWidth },
  formSheet: {
    maxWidth: 620,
    maxHeight: 840,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
});
