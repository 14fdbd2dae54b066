import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useToastStore } from '../../hooks/useStores';
import type { Toast } from '../../store/toastStore';
import { applyOpacity, colors, radii, sizes, spacing, typography } from '../../theme';
import { AppText, MAX_TILE_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { TextButton } from '../TextButton';

export const TOAST_ICONS = {
  success: { name: 'check', color: colors.positive },
  launch: { name: 'play', color: colors.positive },
  info: { name: 'info', color: colors.brand },
  error: { name: 'alert-triangle', color: colors.caution },
} as const;

const BORDER_WIDTH_PT = 1;
const COMPACT_PADDING_PT = 2;

function getTintStyle(kind: Toast['kind']) {
  const { color } = TOAST_ICONS[kind];
  return {
    borderColor: applyOpacity(color, 0.55),
    boxShadow: `inset 0 0 40px ${applyOpacity(color, 0.12)}`,
  };
}

interface Props {
  toast: Toast;
}

export function FullToast({ toast: { kind, message, action } }: Props) {
  const hideToast = useToastStore((state) => state.hideToast);

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, styles.fullToast, getTintStyle(kind)]}>
      <Icon {...TOAST_ICONS[kind]} size={18} />
      <View style={styles.fullContent}>
        <AppText variant="label" style={styles.fullMessage}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton label={action.label} onPress={runAction} />
          </View>
        )}
      </View>
    </View>
  );
}

/** The height in pt of a `CompactToast` that fills `lineCount` lines. */
export function getCompactToastHeight(lineCount: number, fontScale: number): number {
  const lineHeight = typography.secondary.lineHeight * Math.min(fontScale, MAX_TILE_FONT_SCALE);
  const frameHeight = 2 * (COMPACT_PADDING_PT + BORDER_WIDTH_PT);
  return Math.max(lineCount * lineHeight + frameHeight, sizes.touchTarget);
}

/** Truncates the message to `lineCount` lines. A press opens all of it, and the action. */
export function CompactToast({ toast, lineCount }: Props & { lineCount: number }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const expandToast = useToastStore((state) => state.expandToast);
  return (
    <PressableScale
      accessibilityHint={t('common.expandToastHint')}
      onPress={expandToast}
      style={[styles.toast, styles.compactToast, getTintStyle(toast.kind)]}
    >
      {!isNarrowWindow && <Icon {...TOAST_ICONS[toast.kind]} size={16} />}
      <AppText
        variant="secondary"
        color={colors.text}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.compactMessage}
      >
        {toast.message}
      </AppText>
      {toast.action && <Icon name="chevron-right" size={16} color={colors.brand} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.touchTarget,
    maxWidth: sizes.formMaxWidth,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH_PT,
    backgroundColor: colors.panel,
  },
  fullToast: { gap: spacing.gap, paddingHorizontal: spacing.lg, borderRadius: radii.card },
  // The action moves below a message that needs the whole width.
  fullContent: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    rowGap: spacing.sm,
    paddingVertical: spacing.gap,
  },
  fullMessage: { flexShrink: 1 },
  // The button's touch target extends into the padding.
  action: { marginVertical: -spacing.gap },
  compactToast: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: COMPACT_PADDING_PT,
    borderRadius: radii.control,
  },
  compactMessage: { flex: 1 },
});
