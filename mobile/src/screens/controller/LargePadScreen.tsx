import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInputChannel } from '../../hooks/useInputChannel';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { colors, spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { ControllerSurface } from './ControllerSurface';
import { KeyboardButton } from './keyboard/KeyboardButton';
import { KeyboardDock } from './keyboard/KeyboardDock';
import { useKeyboardDock } from './keyboard/useKeyboardDock';
import { LargePadToolbar } from './LargePadToolbar';
import { useBackGuard } from './useBackGuard';

// Keeps the controls out of the strip in which Android's back gesture starts.
const LANDSCAPE_SIDE_MARGIN_PT = 32;

/**
 * The screen is open while the `largePad` preference is true, and closes by setting it to false.
 */
export function LargePadScreen({ navigation }: RootScreenProps<'LargePad'>) {
  const channel = useInputChannel();
  const isFocused = useIsFocused();
  const isLargePad = usePreferencesStore((state) => state.largePad);
  const isGamepad = usePreferencesStore((state) => state.controllerMode === 'gamepad');
  const updatePreferences = useUpdatePreferences();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  const exitLargePad = useCallback(
    () => updatePreferences({ largePad: false }),
    [updatePreferences],
  );
  useBackGuard(exitLargePad);
  const dock = useKeyboardDock();

  useEffect(() => {
    if (!isLargePad) navigation.goBack();
  }, [isLargePad, navigation]);

  const isLandscape = width > height;
  const sideMargin = isLandscape ? LANDSCAPE_SIDE_MARGIN_PT : spacing.gutter;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.gap),
    paddingBottom: dock.isPhoneKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.gap),
    paddingHorizontal: Math.max(insets.left, insets.right, sideMargin),
  };
  // In landscape, the phone's keyboard leaves too little height to stack the trackpad and the dock.
  const isSideBySide = dock.isOpen && isLandscape;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={exitLargePad}
      style={styles.screen}
    >
      {isFocused && <StatusBar style="light" hidden />}
      <View style={[styles.frame, padding]}>
        <View style={[styles.content, isSideBySide && styles.sideBySideContent]}>
          {isSideBySide ? (
            <KeyboardButton isOpen onChange={dock.setIsOpen} />
          ) : (
            <LargePadToolbar
              isOverlay={isGamepad && isLandscape}
              isKeyboardOpen={dock.isOpen}
              onKeyboardChange={dock.setIsOpen}
              onExit={exitLargePad}
            />
          )}
          <ControllerSurface channel={channel} isKeyboardOpen={dock.isOpen} />
          {dock.isOpen && <KeyboardDock isBesideSurface={isSideBySide} />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
  frame: { flex: 1 },
  content: { flex: 1, gap: spacing.gap },
  sideBySideContent: { flexDirection: 'row' },
});
