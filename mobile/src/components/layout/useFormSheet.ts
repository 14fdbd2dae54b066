import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { isAboveTabs } from '../../navigation/screenOptions';
import { useIsTablet } from '../../hooks/useWindowSize';

/** True inside a form sheet: the card in which a tablet shows a screen of one column. */
export const IsFormSheetContext = createContext(false);

export function useIsAboveTabs(): boolean {
  // The recovery screen has no navigator.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  return navigation && route ? isAboveTabs(navigation.getState(), route) : false;
}

/** True for a tablet's unfocused screen. It omits its notices, which the form sheet repeats. */
export function useIsBehindFormSheet(): boolean {
  const isFocused = useIsFocused();
  return useIsTablet() && !isFocused;
}

/** Gives a `FlashList`, which has no intrinsic height, the height of its content in a form sheet. */
export function useListHeightProps() {
  const [height, setHeight] = useState(useWindowDimensions().height);
  if (!use(IsFormSheetContext)) return {};
  return {
    style: { flex: undefined, flexShrink: 1, height },
    onContentSizeChange: (_contentWidth: number, contentHeight: number) => setHeight(contentHeight),
  };
}
