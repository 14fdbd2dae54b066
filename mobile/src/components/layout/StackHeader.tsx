import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: Props) {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gap,
  },
  title: { flex: 1 },
});
