import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import { ToastPlacement } from '../ToastPlacement';

interface Props {
  children: ReactNode;
}

/** Keeps a screen's main buttons in view below its scrolling content. */
export function ScreenFooter({ children }: Props) {
  const paddingBottom = useBottomPadding();
  const windowHeight = useWindowDimensions().height;
  const footerRef = useRef<View>(null);
  const [footerTop, setFooterTop] = useState<number | null>(null);

  // In a tablet's form sheet the footer does not end at the window's edge, so its height is not enough.
  const measureFooter = useCallback(() => {
    footerRef.current?.measureInWindow((_x, y) => setFooterTop(y));
  }, []);
  useEffect(measureFooter, [measureFooter, windowHeight]);

  return (
    <View ref={footerRef} onLayout={measureFooter} style={[styles.footer, { paddingBottom }]}>
      {footerTop !== null && <ToastPlacement position={windowHeight - footerTop} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
