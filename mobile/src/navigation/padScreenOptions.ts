import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** A full-screen gamepad, on which no system gesture or bar may take a thumb's touch. */
export const PAD_SCREEN_OPTIONS = {
  orientation: 'landscape',
  animation: 'fade',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
} satisfies NativeStackNavigationOptions;
