import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../theme';
import { Card } from './Card';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListGroup({ style, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]}>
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
