import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../hooks/useStores';
import { useBottomPadding } from '../hooks/useTabBarLayout';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { RegisterToastPositionContext, type ToastPosition } from './ToastPlacement';

// An error names a cause and a next step, which takes longer to read.
const TOAST_KINDS = {
  success: { icon: 'check', color: colors.positive, durationMs: 2400 },
  launch: { icon: 'play', color: colors.positive, durationMs: 2400 },
  info: { icon: 'info', color: colors.brand, durationMs: 2400 },
  error: { icon: 'alert-triangle', color: colors.caution, durationMs: 5000 },
} as const;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Draws toasts over `children`, at the highest position that a `ToastPlacement` asks for. */
export function ToastOverlay({ children }: { children: ReactNode }) {
  const homeBarClearance = useBottomPadding();
  const [placements, setPlacements] = useState<{ position: ToastPosition }[]>([]);
  const registerPosition = useCallback((position: ToastPosition) => {
    const placement = { position };
    setPlacements((current) => [...current, placement]);
    return () => setPlacements((current) => current.filter((other) => other !== placement));
  }, []);

  const positions = placements.map(({ position }) => position);
  const bottomDistances = positions.filter((position) => position !== 'top');
  const highestPosition = positions.includes('top')
    ? 'top'
    : Math.max(homeBarClearance, ...bottomDistances);

  return (
    <RegisterToastPositionContext value={registerPosition}>
      {children}
      <Toast position={highestPosition} />
    </RegisterToastPositionContext>
  );
}

function Toast({ position }: { position: ToastPosition }) {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const marginTop = Math.max(useSafeAreaInsets().top, spacing.gap);
  const isAtTop = position === 'top';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_KINDS[toast.kind].durationMs;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function runToastAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  // The view stays mounted, because it would miss the event of a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, isAtTop && styles.topOverlay]}>
      {toast && (
        <Animated.View
          key={toast.message}
          role="status"
          entering={isAtTop ? FadeInUp : FadeInDown}
          style={[
            styles.toast,
            isAtTop ? { marginTop } : { marginBottom: position },
            { pointerEvents: toast.action ? 'auto' : 'none' },
          ]}
        >
          <Icon
            name={TOAST_KINDS[toast.kind].icon}
            size={18}
            color={TOAST_KINDS[toast.kind].color}
          />
          <View style={styles.content}>
            <AppText variant="label" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && <TextButton label={toast.action.label} onPress={runToastAction} />}
          </View>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  topOverlay: { justifyContent: 'flex-start' },
  toast: {
    maxWidth: sizes.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  // The action moves below a message that needs the whole width.
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  message: { flexShrink: 1 },
});
