import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { RestartServiceButton } from './RestartServiceButton';

interface Props {
  unit: string;
  children: ReactNode;
}

/** Adds Restart beside a service's row, which is itself pressable. */
export function RestartableRow({ unit, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>{children}</View>
      <RestartServiceButton unit={unit} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  button: { marginRight: spacing.gutter },
});
