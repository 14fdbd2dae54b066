import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAboveTabs } from './useFormSheet';
import { colors } from '../../theme';
import { CoverPattern } from './CoverPattern';
import { ScreenGlow } from './ScreenGlow';

interface Props {
  variant: keyof typeof variantStyles;
  isFormSheet: boolean;
  children: ReactNode;
}

/** Draws `variant`, except behind a form sheet above the tabs, where it dims the tabs. */
export function ScreenBackground(props: Props) {
  if (useIsAboveTabs()) return <BackgroundAboveTabs {...props} />;
  return (
    <Background variant={props.variant}>
      {props.isFormSheet && <CoverPattern />}
      {props.children}
    </Background>
  );
}

function BackgroundAboveTabs({ variant, isFormSheet, children }: Props) {
  // Of several stacked form sheets, only the focused one is visible.
  const formSheetVariant = useIsFocused() ? 'dimming' : 'invisible';
  return <Background variant={isFormSheet ? formSheetVariant : variant}>{children}</Background>;
}

function Background({ variant, children }: Omit<Props, 'isFormSheet'>) {
  return (
    // A collapsable view would move its native children to another parent when its opacity changes.
    <View collapsable={false} style={[styles.background, variantStyles[variant]]}>
      {variant === 'glowing' && <ScreenGlow />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});

const variantStyles = StyleSheet.create({
  glowing: { backgroundColor: colors.screen },
  flat: { backgroundColor: colors.panel },
  dimming: { backgroundColor: colors.backdrop },
  invisible: { opacity: 0 },
});
