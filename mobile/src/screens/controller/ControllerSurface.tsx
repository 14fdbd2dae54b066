import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { InputChannelNotice } from '../../components/box/InputChannelNotice';
import { useChannelStatus, usePadLease } from '../../hooks/useInputChannel';
import { usePreferencesStore } from '../../hooks/useStores';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { PadLayout, Size } from '../../services/input/gestures/gamepadLayout';
import type { InputChannel } from '../../services/input/inputChannel';
import { sizes, spacing } from '../../theme';
import type { Preferences } from '../../types/preferences.types';
import { useScreenToggle } from '../screenCapture/useScreenToggle';
import { GamepadSurface } from './gamepad/GamepadSurface';
import { MenuKeys } from './MenuKeys';
import { SwipeSurface } from './SwipeSurface';
import { TrackpadSurface } from './TrackpadSurface';
import { useRumble } from './useRumble';

const BOX_NOTICES = (
  <>
    <BoxStatusBanner />
    <InputChannelNotice />
  </>
);

interface Props {
  channel: InputChannel;
  mode: Preferences['controllerMode'];
  isKeyboardOpen?: boolean;
  padLayout?: PadLayout;
  /** Shown while the channel is not connected. The default needs an active box. */
  notices?: ReactNode;
}

/** The controls of the selected mode. A notice covers them, so that they never shift in a game. */
export function ControllerSurface({
  channel,
  mode,
  isKeyboardOpen = false,
  padLayout,
  notices = BOX_NOTICES,
}: Props) {
  const isConnected = useChannelStatus(({ state }) => state === 'connected');
  const isActive = useIsFocused() && isConnected;
  const screenToggle = useScreenToggle(mode === 'trackpad');
  const [size, setSize] = useState<Size | null>(null);
  // The selected mode counts, so that typing in a game does not unplug the pad.
  const isPadSelected = usePreferencesStore((state) => state.controllerMode !== 'trackpad');
  usePadLease(channel, isPadSelected || mode !== 'trackpad');
  useRumble(channel, isActive);
  useWakeLock(isActive);

  // A change of `resetKey` remounts the controls, which discards the active touches.
  const resetKey = [mode, padLayout, isActive, isKeyboardOpen].join();
  useEffect(() => {
    if (isActive) return () => channel.releaseInputs();
  }, [channel, isActive, resetKey]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.surface}
    >
      <View
        key={resetKey}
        aria-disabled={!isConnected}
        style={[styles.controls, !isConnected && styles.disabledControls]}
      >
        {mode === 'gamepad' && size && (
          <GamepadSurface channel={channel} size={size} layout={padLayout} />
        )}
        {mode === 'swipe' && <SwipeSurface channel={channel} isCompact={isKeyboardOpen} />}
        {mode === 'trackpad' && (
          <TrackpadSurface
            channel={channel}
            isCompact={isKeyboardOpen}
            screenToggle={screenToggle}
          />
        )}
        {mode !== 'gamepad' && !isKeyboardOpen && (
          <MenuKeys channel={channel} hasPad={mode === 'swipe'} />
        )}
      </View>
      {!isConnected && (
        <ScrollView alwaysBounceVertical={false} style={styles.notices}>
          {notices}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  controls: { ...StyleSheet.absoluteFill, gap: spacing.gap },
  disabledControls: { opacity: 0.4, pointerEvents: 'none' },
  notices: { flexGrow: 0, width: '100%', maxWidth: sizes.formMaxWidth },
});
