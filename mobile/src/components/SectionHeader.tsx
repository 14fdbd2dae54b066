import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { TextButton, type LabeledAction } from './TextButton';

interface Props {
  title: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color={colors.textSecondary} style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // The action's touch target extends into the gaps above and below the header.
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.gap },
});
