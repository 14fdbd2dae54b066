import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../theme';
import { AppText, MAX_TILE_FONT_SCALE } from './AppText';

interface Props {
  stepNumber: number;
  title: string;
  message: string;
}

export function NumberedStep({ stepNumber, title, message }: Props) {
  return (
    <View accessible style={styles.step}>
      <View style={styles.badge}>
        <AppText variant="label" color={colors.brand} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.17),
  },
  texts: { flex: 1, gap: 1 },
});
