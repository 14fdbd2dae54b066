import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../theme';

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;
/** For a label whose width is a fixed part of the screen, where larger words would break. */
export const MAX_TILE_FONT_SCALE = 1.25;
// These are large already, and a title shares its row with the header's buttons.
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.15,
  heading: 1.35,
};

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary text colour for `secondary` and `mono`, else the primary one. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: Props) {
  const isSecondary = variant === 'secondary' || variant === 'mono';
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
