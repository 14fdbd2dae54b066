import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { HeaderTitleArea } from '../toast/ToastSlot';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  hasToastSlot?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, hasToastSlot, children }: Props) {
  return (
    <View style={styles.header}>
      <BackButton />
      <HeaderTitleArea hasToastSlot={hasToastSlot}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
      </HeaderTitleArea>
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
});
