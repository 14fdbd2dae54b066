import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useToastStore } from '../../hooks/useStores';
import type { Toast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Sheet } from '../Sheet';
import { TOAST_ICONS } from './ToastView';

const DEFAULT_DURATION_MS = 2400;
// An error names a cause and a next step, which takes longer to read.
const ERROR_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

function getDurationMs({ kind, action }: Toast): number {
  if (action) return ACTION_DURATION_MS;
  return kind === 'error' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS;
}

/** Announces each toast and hides it after its duration, whichever `ToastSlot` renders it. */
export function ToastPresenter() {
  const toast = useToastStore((state) => state.toast);
  const expandedToast = useToastStore((state) => state.expandedToast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return expandedToast && <ToastSheet {...expandedToast} />;
}

function ToastSheet({ kind, message, action }: Toast) {
  const { t } = useTranslation();
  const closeSheet = useToastStore((state) => state.closeExpandedToast);

  function runAction() {
    closeSheet();
    action?.onPress();
  }

  return (
    <Sheet onClose={closeSheet}>
      <View style={styles.summary}>
        <IconTile icon={TOAST_ICONS[kind].name} color={TOAST_ICONS[kind].color} shape="large" />
        <AppText isCentered>{message}</AppText>
      </View>
      {action && <Button label={action.label} onPress={runAction} />}
      <Button label={t('common.done')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
});
