import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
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
  const hasChevron = onPress && !isDisabled && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="row"
          color={isDisabled ? colors.textSecondary : colors.text}
          numberOfLines={2}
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
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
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
  texts: { flex: 1, gap: 1 },
});
