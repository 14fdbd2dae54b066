import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../hooks/useWindowSize';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, sizes, spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';
import { FormSheet } from './FormSheet';
import { ScreenGlow } from './ScreenGlow';

interface Props {
  /** The opaque panel colour without glows, for the controller. */
  isFlat?: boolean;
  /** For a screen of one column, which a tablet shows in a `FormSheet`. */
  isNarrow?: boolean;
  /** Gives that sheet its maximum height, for a virtualized list, which has none of its own. */
  isTall?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, width limit, keyboard, toasts. */
export function ScreenFrame({ isFlat = false, isNarrow = false, isTall = false, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const bottomPadding = useBottomPadding();
  const marginBottom = useIsKeyboardVisible() ? spacing.sm : bottomPadding;

  if (isNarrow && isTablet) return <FormSheet isTall={isTall}>{children}</FormSheet>;
  return (
    <View style={[styles.screen, isFlat && styles.flatScreen]}>
      {!isFlat && <ScreenGlow />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.safeArea,
          { paddingTop: Math.max(top, spacing.gap), paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={[styles.content, isNarrow && styles.narrowContent]}>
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
