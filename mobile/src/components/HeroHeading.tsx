import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  graphic: ReactNode;
  title: string;
  message: string;
}

/** The centred heading of a screen that has no title bar. */
export function HeroHeading({ graphic, title, message }: Props) {
  return (
    <View style={styles.container}>
      {graphic}
      <AppText role="heading" variant="display" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gutter,
  },
  title: { marginTop: spacing.gap },
});
