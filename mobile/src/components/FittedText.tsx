import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  children: string;
}

/** A label that is never truncated: it wraps between words, and a single word shrinks to fit. */
export function FittedText({ children, style, ...textProps }: Props) {
  const wordCount = children.split(' ').length;
  return (
    <AppText
      numberOfLines={wordCount}
      adjustsFontSizeToFit
      style={[styles.text, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
