import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import { ToastPlacement } from '../ToastPlacement';

interface Props {
  children: ReactNode;
}

/** Keeps a screen's main buttons in view below its scrolling content. */
export function ScreenFooter({ children }: Props) {
  const paddingBottom = useBottomPadding();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      <ToastPlacement position={height} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
