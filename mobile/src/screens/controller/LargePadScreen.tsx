import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackGuard } from './useBackGuard';
import { useInputChannel } from '../../hooks/useInputChannel';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { colors, spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { ControllerSurface } from './ControllerSurface';
import { LargePadToolbar } from './LargePadToolbar';

// Keeps the controls out of the strip in which Android's back gesture starts.
const LANDSCAPE_SIDE_MARGIN_PT = 32;

/** Open exactly while the `largePad` preference is on, so leaving it means turning that off. */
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

  useEffect(() => {
    if (!isLargePad) navigation.goBack();
  }, [isLargePad, navigation]);

  const isLandscape = width > height;
  const sideMargin = isLandscape ? LANDSCAPE_SIDE_MARGIN_PT : spacing.gutter;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.gap),
    paddingBottom: Math.max(insets.bottom, spacing.gap),
    paddingHorizontal: Math.max(insets.left, insets.right, sideMargin),
  };

  return (
    <View onAccessibilityEscape={exitLargePad} style={[styles.screen, padding]}>
      {isFocused && <StatusBar style="light" hidden />}
      <View style={styles.content}>
        <LargePadToolbar
          channel={channel}
          isOverlay={isGamepad && isLandscape}
          onExit={exitLargePad}
        />
        <ControllerSurface channel={channel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { flex: 1, gap: spacing.gap },
});
