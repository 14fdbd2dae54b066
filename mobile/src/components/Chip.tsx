import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../theme';
import { AppText } from './AppText';
import { StateIndicator } from './StateIndicator';

interface Props {
  label: string;
  /** Tints the chip and adds a dot, for a status. */
  color?: string;
}

export function Chip({ label, color }: Props) {
  return (
    <View
      style={[styles.chip, { backgroundColor: color ? applyOpacity(color, 0.12) : colors.fill }]}
    >
      {color ? <StateIndicator color={color} /> : null}
      <AppText variant="caption" color={color} style={styles.label}>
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
