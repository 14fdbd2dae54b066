import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FIELD_INPUT_PROPS, fieldStyles } from './fieldStyles';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** For an address or a command: monospace, with no autocorrection or capitalization. */
  isVerbatim?: boolean;
  /** Lets the enclosing `Sheet` rise above the keyboard. */
  isInSheet?: boolean;
}

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export function TextField({
  label,
  hint,
  errorMessage,
  isVerbatim = false,
  isInSheet = false,
  style,
  ...inputProps
}: Props) {
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.textSecondary} style={styles.annotation}>
        {label}
      </AppText>
      <View style={[fieldStyles.frame, hasError && styles.invalidFrame]}>
        <Input
          aria-label={label}
          style={[fieldStyles.input, isVerbatim && styles.verbatimInput, style]}
          {...FIELD_INPUT_PROPS}
          {...(isVerbatim && VERBATIM_INPUT_PROPS)}
          {...inputProps}
        />
      </View>
      {hasError && (
        <AppText role="alert" variant="secondary" color={colors.danger} style={styles.annotation}>
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="secondary" style={styles.annotation}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  annotation: { paddingHorizontal: spacing.xs },
  invalidFrame: { borderColor: colors.danger },
  verbatimInput: { fontFamily: typography.mono.fontFamily, fontSize: 15 },
});
