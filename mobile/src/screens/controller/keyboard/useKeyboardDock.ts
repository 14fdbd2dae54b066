import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { usePreferencesStore } from '../../../hooks/useStores';

/**
 * Whether the dock is open, and the mode of the surface beside it. Call it after `useBackGuard`, so
 * that Back closes the dock first.
 */
export function useKeyboardDock() {
  const [isOpen, setIsOpen] = useState(false);
  const [isPhoneKeyboardVisible, setIsPhoneKeyboardVisible] = useState(false);
  const selectedMode = usePreferencesStore((state) => state.controllerMode);
  // The gamepad does not fit beside the keyboard, so the trackpad replaces it.
  const surfaceMode = isOpen && selectedMode === 'gamepad' ? 'trackpad' : selectedMode;

  useEffect(() => {
    // iOS announces a change before its animation. Android sends only the events that follow it.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsPhoneKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsPhoneKeyboardVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsPhoneKeyboardVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsPhoneKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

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
