import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useWindowSize';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  graphic: ReactNode;
  title: string;
  message: string;
}

/** The centred heading of a screen that has no title bar. A narrow window omits `graphic`. */
export function HeroHeading({ graphic, title, message }: Props) {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.container}>
      {!isNarrowWindow && <View style={styles.graphic}>{graphic}</View>}
      <AppText role="heading" variant={isNarrowWindow ? 'title' : 'display'} isCentered>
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
  graphic: { marginBottom: spacing.gap },
});
