import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';

// Android's own definition of a tablet. Every iPad is above it, and every iPhone below.
const TABLET_MIN_SIDE_PT = 600;

/** Locks a phone to portrait and lets a tablet rotate. */
export function getDefaultOrientation(): 'default' | 'portrait_up' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_SIDE_PT ? 'default' : 'portrait_up';
}

/** For a full-screen gamepad, where no system gesture or bar may intercept a touch. */
export const PAD_SCREEN_OPTIONS = {
  orientation: 'landscape',
  animation: 'fade',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
} satisfies NativeStackNavigationOptions;
