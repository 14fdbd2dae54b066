import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';

// Keeps the controls out of the strip in which Android's back gesture starts.
const LANDSCAPE_SIDE_MARGIN_PT = 32;

export function useLargePadFrame() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const sideMargin = isLandscape ? LANDSCAPE_SIDE_MARGIN_PT : spacing.gutter;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.gap),
    paddingBottom: Math.max(insets.bottom, spacing.gap),
    paddingHorizontal: Math.max(insets.left, insets.right, sideMargin),
  };
  return { isLandscape, padding };
}

/** The styles that the owner's large pad and a guest's share. */
export const largePadStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { flex: 1, gap: spacing.gap },
  toolbar: {
    width: 278,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  toolbarOverlay: { position: 'absolute', zIndex: 1 },
  toastSlot: { width: '100%', paddingHorizontal: spacing.gap },
});
