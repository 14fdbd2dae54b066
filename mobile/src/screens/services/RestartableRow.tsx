import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useWindowSize';
import { spacing } from '../../theme';
import { RestartServiceButton } from './RestartServiceButton';

interface Props {
  unit: string;
  children: ReactNode;
}

/** Adds Restart beside a service's row, which is itself pressable. */
export function RestartableRow({ unit, children }: Props) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return (
      <View>
        {children}
        <RestartServiceButton unit={unit} style={styles.stackedButton} />
      </View>
    );
  }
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
  stackedButton: { alignSelf: 'flex-end', marginRight: spacing.gutter, marginBottom: spacing.gap },
});
