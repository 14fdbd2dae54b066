import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore, usePhoneStore } from '../../hooks/useStores';
import { findBox } from '../../store/boxesStore';

export interface ScreenToggle {
  isShown: boolean;
  showScreen: () => void;
  hideScreen: () => void;
  openFullScreen: () => void;
}

/**
 * Whether a view shows the box's screen. A capture can cost the game a frame, so the picture needs
 * a new tap after the user leaves the view, the box or the app. Opening full screen keeps it.
 */
export function useScreenToggle(isEnabled = true): ScreenToggle {
  const navigation = useRootNavigation();
  // A guest's controller has no active box.
  const box = useBoxesStore((state) => findBox(state, state.activeBoxId));
  const isInForeground = usePhoneStore((state) => state.isInForeground);
  const [shownBoxId, setShownBoxId] = useState<string | null>(null);
  const isOpeningFullScreenRef = useRef(false);

  const isShown = shownBoxId === box?.id && isEnabled && isInForeground;
  if (shownBoxId !== null && !isShown) setShownBoxId(null);

  useFocusEffect(
    useCallback(() => {
      isOpeningFullScreenRef.current = false;
      return () => {
        if (!isOpeningFullScreenRef.current) setShownBoxId(null);
      };
    }, []),
  );

  function openFullScreen() {
    isOpeningFullScreenRef.current = true;
    navigation.navigate('ScreenViewer');
  }

  function showScreen() {
    if (box?.capabilities.includes('screen')) setShownBoxId(box.id);
    // The full screen has room for the notice that the agent needs an update.
    else openFullScreen();
  }

  return { isShown, showScreen, hideScreen: () => setShownBoxId(null), openFullScreen };
}
