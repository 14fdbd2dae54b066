import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

// With large text, `trailing` moves to its own line when the texts would get less than this.
const MIN_TEXT_WIDTH = 100;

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
  const { fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > 1;
  const canWrap = hasLargeText && trailing !== undefined;
  const rowStyle = [styles.row, canWrap && styles.wrappingRow];
  const hasChevron = onPress && !isDisabled && trailing === undefined;
  const content = (
    <>
      {leading}
      <View
        style={[
          styles.texts,
          canWrap && { minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
        ]}
      >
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
      {trailing}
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
  texts: { flex: 1, gap: 1 },
});
