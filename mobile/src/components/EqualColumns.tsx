import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface Props {
  children: ReactNode;
  gap?: number;
}

/** Lays out buttons or keys side by side at equal widths. */
export function EqualColumns({ children, gap = spacing.gap }: Props) {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
