import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';

interface Props {
  children: ReactNode;
}

/** Keeps a screen's main buttons in view below its scrolling content. */
export function ScreenFooter({ children }: Props) {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <ToastSlot placement="footer" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
