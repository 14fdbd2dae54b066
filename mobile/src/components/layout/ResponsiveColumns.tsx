import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useWindowSize';
import { spacing } from '../../theme';

interface Props {
  /** Keeps one column on a tablet, for cells of very different heights. */
  isStacked: boolean;
  /** Each child is one cell; a fragment keeps its elements together. */
  children: ReactNode;
}

/** One column on a phone and two on a tablet, where an unpaired last cell spans both. */
export function ResponsiveColumns({ isStacked, children }: Props) {
  const hasTwoColumns = useIsTablet() && !isStacked;
  const cellStyle = [styles.cell, hasTwoColumns && styles.halfCell];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.gap / 2 },
  cell: { width: '100%', gap: spacing.gap, padding: spacing.gap / 2 },
  halfCell: { width: '50%', flexGrow: 1 },
});
