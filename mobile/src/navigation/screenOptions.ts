import type { NavigationState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { sizes } from '../theme';

/** Unlike `useIsTablet`, this does not change with the size of the app's window. */
export function isTabletDevice(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= sizes.tabletMinSide;
}

/** Locks a phone to portrait and lets a tablet rotate. */
export function getDefaultOrientation(): 'default' | 'portrait_up' {
  return isTabletDevice() ? 'default' : 'portrait_up';
}

export function isAboveTabs({ routes }: NavigationState, route: { key: string }): boolean {
  const [firstRoute, ...laterRoutes] = routes;
  return firstRoute?.name === 'BoxTabs' && laterRoutes.some(({ key }) => key === route.key);
}

/**
 * Keeps the tabs visible behind a tablet's form sheet. iOS pushes a `card` below every modal, so a
 * screen that opens from a form sheet needs these options too.
 */
export const OVERLAY_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
} satisfies NativeStackNavigationOptions;

/** For a full-screen gamepad, where no system gesture or bar may intercept a touch. */
export const PAD_SCREEN_OPTIONS = {
  presentation: 'card',
  orientation: 'landscape',
  animation: 'fade',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
} satisfies NativeStackNavigationOptions;
