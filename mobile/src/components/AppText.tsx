import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../theme';

export const MAX_FONT_SCALE = 1.6;
/** For a label whose width is a fixed part of the screen, where larger words would break. */
export const MAX_TILE_FONT_SCALE = 1.25;
// A title is large already, and shares its row with the header's buttons.
const MAX_TITLE_FONT_SCALE = 1.15;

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
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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
