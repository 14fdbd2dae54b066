import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../theme';

const MAX_FONT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary text colour for `secondary` and `mono`, else the primary one. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: Props) {
  const isSecondary = variant === 'secondary' || variant === 'mono';
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? defaultColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
