import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useHasLargeText } from '../hooks/useWindowSize';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface Props extends AccessibilityProps {
  title: string;
  /** Text, in which nested `AppText` elements can have their own colour. */
  subtitle?: ReactNode;
  subtitleVariant?: 'secondary' | 'mono';
  subtitleLineLimit?: number;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleVariant = 'secondary',
  subtitleLineLimit,
  leading,
  trailing,
  onPress,
  onLongPress,
  isDisabled = false,
  ...accessibilityProps
}: Props) {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  const hasChevron = onPress && !isDisabled && trailing === undefined;
  const content = (
    <>
      <View style={[styles.summary, hasLargeText && styles.wideSummary]}>
        {leading}
        <View style={styles.texts}>
          <AppText
            variant="row"
            color={isDisabled ? colors.textSecondary : colors.text}
            numberOfLines={hasLargeText ? 4 : 2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant={subtitleVariant} numberOfLines={subtitleLineLimit}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  // A `trailing` that needs more than the rest of the row moves to its own line.
  wideSummary: { minWidth: '68%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, gap: 1 },
});
