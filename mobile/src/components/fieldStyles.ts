import { StyleSheet, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { MAX_FONT_SCALE } from './AppText';

export const FIELD_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.brand,
} satisfies TextInputProps;

/** The recessed surface that text fields and command lines share. */
export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.gap,
    paddingRight: 14,
    fontSize: 16,
    color: colors.text,
  },
  accessory: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
