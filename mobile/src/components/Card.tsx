import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity, colors, radii, shadows, spacing } from '../theme';

const SHEEN_COLORS = [colors.sheen, '#ffffff00'] as const;
const HIGHLIGHT_COLORS = ['#ffffff00', '#ffffff59', '#ffffff00'] as const;

interface Props extends ViewProps {
  /** Tints the fill and the border, for a notice. */
  tintColor?: string;
}

export function Card({ tintColor, style, children, ...viewProps }: Props) {
  return (
    <View
      style={[
        styles.card,
        tintColor !== undefined && {
          backgroundColor: colors.panel,
          borderColor: applyOpacity(tintColor, 0.32),
        },
        style,
      ]}
      {...viewProps}
    >
      {tintColor === undefined ? (
        <LinearGradient colors={SHEEN_COLORS} style={styles.sheen} />
      ) : (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(tintColor, 0.11) }]}
        />
      )}
      {children}
      <LinearGradient
        colors={HIGHLIGHT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.highlight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  // The height is fixed, because iOS redraws a gradient into a bitmap at each change of its size.
  sheen: { position: 'absolute', top: 0, left: 0, right: 0, height: 64 },
  highlight: {
    position: 'absolute',
    top: 0,
    left: 24,
    right: 24,
    height: 1,
    pointerEvents: 'none',
  },
});
