import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Card } from './Card';

interface Props {
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, borderRadius: radii.list },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
});
