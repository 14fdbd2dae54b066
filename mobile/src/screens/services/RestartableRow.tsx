import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { RestartServiceButton } from './RestartServiceButton';

// Above this font scale, the button would leave a service's name too little width.
const MAX_INLINE_FONT_SCALE = 1.25;

interface Props {
  unit: string;
  children: ReactNode;
}

/** Adds Restart beside a service's row, which is itself pressable. */
export function RestartableRow({ unit, children }: Props) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_INLINE_FONT_SCALE) {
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
