import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme';

/** Shared by the ring, the rocker and the round keys. */
export const keyStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  highlighted: { backgroundColor: applyOpacity(colors.brand, 0.2) },
  disabled: { opacity: 0.4 },
});
