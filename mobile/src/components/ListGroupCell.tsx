import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

interface Props {
  index: number;
  rowCount: number;
  /** The panel colour without dividers, for a log. */
  isFlat?: boolean;
  children: ReactNode;
}

/** One row's part of a `ListGroup` card, for a virtualized list, whose rows share no parent. */
export function ListGroupCell({ index, rowCount, isFlat = false, children }: Props) {
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  const cornerStyles = [isFirst && styles.topCorners, isLast && styles.bottomCorners];
  return (
    <View style={[styles.cell, isFlat && styles.flatCell, cornerStyles]}>
      {children}
      <View
        style={[
          styles.outline,
          cornerStyles,
          !isFlat && styles.divider,
          isFirst && styles.topEdge,
          isLast && styles.bottomEdge,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { backgroundColor: colors.card, overflow: 'hidden' },
  flatCell: { backgroundColor: colors.panel },
  topCorners: { borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
  bottomCorners: { borderBottomLeftRadius: radii.list, borderBottomRightRadius: radii.list },
  // The border is an overlay, so that a row's measured height does not depend on its index.
  outline: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  topEdge: { borderTopWidth: 1, borderTopColor: colors.borderStrong },
  bottomEdge: { borderBottomWidth: 1 },
});
