import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  primary: { fill: colors.brand, border: colors.brand, text: colors.textOnAccent },
  secondary: { fill: colors.fill, border: colors.borderStrong, text: colors.text },
  danger: { fill: colors.danger, border: colors.danger, text: colors.textOnAccent },
  dangerTinted: {
    fill: applyOpacity(colors.danger, 0.14),
    border: applyOpacity(colors.danger, 0.35),
    text: colors.danger,
  },
};
const DISABLED_COLORS = { fill: colors.divider, border: 'transparent', text: colors.textSecondary };

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface Props {
  label: string;
  /** Distinguishes buttons that share a `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const { fill, border, text } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={text} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <AppText variant={isCompact ? 'label' : 'row'} color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compactButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, fontWeight: '700' },
});
