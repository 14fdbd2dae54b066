import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isAboveTabs } from '../../navigation/screenOptions';
import { colors, radii, shadows, spacing } from '../../theme';
import { ToastSlot } from '../toast/ToastSlot';
import { ScreenGlow } from './ScreenGlow';
import { PaneWidthContext } from './SplitView';

const WIDTH_PT = 620;
const MAX_HEIGHT_PT = 940;
const TOAST_AREA_HEIGHT_PT = 68;

interface Props {
  isTall: boolean;
  children: ReactNode;
}

/** A centred card that is as tall as its content, over the dimmed tabs when they are open. */
export function FormSheet({ isTall, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  // The recovery screen has no navigator.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const hasTabsBehind = navigation && route && isAboveTabs(navigation.getState(), route);
  const Backdrop = hasTabsBehind ? DimmingBackdrop : OpaqueBackdrop;

  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={[styles.fill, { minHeight: top + TOAST_AREA_HEIGHT_PT }]}>
          <ToastSlot placement="formSheet" style={styles.toastSlot} />
        </View>
        <View style={[styles.card, isTall && styles.tallCard]}>
          <PaneWidthContext value={WIDTH_PT}>{children}</PaneWidthContext>
        </View>
        <View style={[styles.fill, { minHeight: bottom + spacing.gap }]} />
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

/** Of several stacked form sheets, only the focused one is visible. */
function DimmingBackdrop({ children }: { children: ReactNode }) {
  const opacity = useIsFocused() ? 1 : 0;
  return <View style={[styles.fill, styles.dimmingBackdrop, { opacity }]}>{children}</View>;
}

function OpaqueBackdrop({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.fill, styles.opaqueBackdrop]}>
      <ScreenGlow />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmingBackdrop: { backgroundColor: colors.backdrop },
  opaqueBackdrop: { backgroundColor: colors.screen },
  column: { flex: 1, width: WIDTH_PT, alignSelf: 'center' },
  card: {
    flexShrink: 1,
    maxHeight: MAX_HEIGHT_PT,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.screen,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  tallCard: { height: MAX_HEIGHT_PT },
  toastSlot: { position: 'absolute', bottom: spacing.sm, width: '100%' },
});
