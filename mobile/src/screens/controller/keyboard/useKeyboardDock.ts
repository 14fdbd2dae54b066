import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { usePreferencesStore } from '../../../hooks/useStores';

/**
 * Whether the dock is open, and the mode of the surface beside it. Call it after `useBackGuard`, so
 * that Back closes the dock first.
 */
export function useKeyboardDock() {
  const [isOpen, setIsOpen] = useState(false);
  const isPhoneKeyboardVisible = useIsKeyboardVisible();
  const selectedMode = usePreferencesStore((state) => state.controllerMode);
  // The gamepad does not fit beside the keyboard, so the trackpad replaces it.
  const surfaceMode = isOpen && selectedMode === 'gamepad' ? 'trackpad' : selectedMode;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsOpen(false);
        return true;
      });
      return () => subscription.remove();
    }, [isOpen]),
  );

  return { isOpen, isPhoneKeyboardVisible, surfaceMode, setIsOpen };
}
