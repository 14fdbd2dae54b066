import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useInputChannel } from '../../hooks/useInputChannel';
import { useIsTablet } from '../../hooks/useWindowSize';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useSaveMutation';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { ControllerSurface } from './ControllerSurface';
import { KeyboardButton, KeyboardDock } from './keyboard/KeyboardDock';
import { useKeyboardDock } from './keyboard/useKeyboardDock';
import { largePadStyles, useLargePadFrame } from './largePadFrame';
import { LargePadToolbar } from './LargePadToolbar';
import { useBackGuard } from './useBackGuard';

/** The screen is open while the `largePad` preference is true, and closes by setting it to false. */
export function LargePadScreen({ navigation }: RootScreenProps<'LargePad'>) {
  const channel = useInputChannel();
  const isFocused = useIsFocused();
  const isLargePad = usePreferencesStore((state) => state.largePad);
  const padLayout = usePreferencesStore((state) => state.padLayout);
  const updatePreferences = useUpdatePreferences();
  const { isLandscape, padding } = useLargePadFrame();
  const isTablet = useIsTablet();

  const exitLargePad = useCallback(
    () => updatePreferences({ largePad: false }),
    [updatePreferences],
  );
  useBackGuard(exitLargePad);
  const dock = useKeyboardDock();
  const isGamepad = dock.surfaceMode === 'gamepad';

  useEffect(() => {
    if (!isLargePad) navigation.goBack();
  }, [isLargePad, navigation]);

  // In landscape, a phone's keyboard leaves too little height to stack the trackpad and the dock.
  const isSideBySide = dock.isOpen && isLandscape && !isTablet;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={exitLargePad}
      style={largePadStyles.screen}
    >
      {isFocused && <StatusBar style="light" hidden />}
      <View
        style={[styles.frame, padding, dock.isPhoneKeyboardVisible && styles.frameAboveKeyboard]}
      >
        <View style={[largePadStyles.content, isSideBySide && styles.sideBySideContent]}>
          {isSideBySide ? (
            <KeyboardButton isOpen onChange={dock.setIsOpen} />
          ) : (
            <LargePadToolbar
              isOverlay={isGamepad && isLandscape}
              hasLayoutSwitch={isGamepad}
              isKeyboardOpen={dock.isOpen}
              onKeyboardChange={dock.setIsOpen}
              onExit={exitLargePad}
            />
          )}
          <ControllerSurface
            channel={channel}
            mode={dock.surfaceMode}
            padLayout={padLayout}
            isKeyboardOpen={dock.isOpen}
          />
          {dock.isOpen && <KeyboardDock isBesideSurface={isSideBySide} />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  frameAboveKeyboard: { paddingBottom: spacing.sm },
  sideBySideContent: { flexDirection: 'row' },
});
