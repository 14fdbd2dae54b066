import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import type { LabeledAction } from './TextButton';

/** The dashed row that ends a list and adds an item to it. */
export function AddRow({ label, onPress }: LabeledAction) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name="plus" size={18} color={colors.textSecondary} />
      <AppText variant="row" color={colors.textSecondary}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.list,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.textSecondary, 0.4),
  },
});
