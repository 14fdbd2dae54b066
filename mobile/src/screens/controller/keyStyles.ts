import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme';

/** The flat key that the gamepad and the mouse buttons share. */
export const keyStyles = StyleSheet.create({
  key: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.key,
  },
  pressedKey: {
    borderColor: applyOpacity(colors.brand, 0.6),
    backgroundColor: applyOpacity(colors.brand, 0.25),
  },
  roundKey: { borderRadius: radii.pill },
});
