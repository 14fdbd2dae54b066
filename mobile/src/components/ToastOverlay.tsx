import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useToastStore } from '../hooks/useStores';
import { useTabBarClearance } from '../hooks/useTabBarLayout';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

// An error names a cause and a next step, which takes longer to read.
const TOAST_KINDS = {
  success: { icon: 'check', color: colors.positive, durationMs: 2400 },
  launch: { icon: 'play', color: colors.positive, durationMs: 2400 },
  info: { icon: 'info', color: colors.brand, durationMs: 2400 },
  error: { icon: 'alert-triangle', color: colors.caution, durationMs: 5000 },
} as const;
const ACTION_TOAST_DURATION_MS = 10_000;

export function ToastOverlay() {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const marginBottom = useTabBarClearance();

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
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <Animated.View
          key={toast.message}
          role="status"
          entering={FadeInDown}
          style={[styles.toast, { marginBottom, pointerEvents: toast.action ? 'auto' : 'none' }]}
        >
          <Icon
            name={TOAST_KINDS[toast.kind].icon}
            size={18}
            color={TOAST_KINDS[toast.kind].color}
          />
          <AppText variant="label" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && <TextButton label={toast.action.label} onPress={runToastAction} />}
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
  message: { flexShrink: 1 },
});
