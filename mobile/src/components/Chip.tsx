import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { StateIndicator } from './StateIndicator';

interface Props {
  label: string;
  icon?: IconName;
  /** Replaces `label` for screen readers, which skip the icon. */
  'aria-label'?: string;
  /** Tints the chip and adds a dot, for a status. */
  color?: string;
}

export function Chip({ label, icon, color, 'aria-label': ariaLabel }: Props) {
  return (
    <View
      style={[styles.chip, { backgroundColor: color ? applyOpacity(color, 0.12) : colors.fill }]}
    >
      {color ? <StateIndicator color={color} /> : null}
      {icon && <Icon name={icon} size={14} color={colors.textSecondary} />}
      <AppText aria-label={ariaLabel} variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  label: { fontVariant: ['tabular-nums'] },
});
