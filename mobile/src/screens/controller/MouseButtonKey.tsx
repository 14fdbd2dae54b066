import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useHaptics } from '../../hooks/useHaptics';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import type { InputChannel } from '../../services/input/inputChannel';
import { buildAccessibilityActions } from './accessibilityActions';
import { keyStyles } from './keyStyles';
import { TouchSurface } from './TouchSurface';

interface Props {
  button: 'left' | 'right';
  channel: InputChannel;
}

/** Not a `Pressable`: React Native has one responder, and a drag needs a second finger. */
export function MouseButtonKey({ button, channel }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const touchIdsRef = useRef(new Set<number>());
  const highlightOpacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  function handleTouchUpdate({ phase, id }: TouchUpdate) {
    const touchIds = touchIdsRef.current;
    const wasPressed = touchIds.size > 0;
    if (phase === 'down') touchIds.add(id);
    else if (phase !== 'move') touchIds.delete(id);
    const isPressed = touchIds.size > 0;
    if (isPressed === wasPressed) return;

    channel.setMouseButton(button, isPressed);
    highlightOpacity.set(isPressed ? 1 : 0);
    if (isPressed) playHaptic();
  }

  return (
    <TouchSurface
      testID={`${button}MouseButton`}
      accessible
      role="button"
      aria-label={t(`controller.trackpad.${button}`)}
      onTouchUpdate={handleTouchUpdate}
      style={styles.frame}
      {...buildAccessibilityActions(() => channel.clickMouseButton(button))}
    >
      <View style={keyStyles.key}>
        <AppText variant="label">{t(`controller.trackpad.${button}`)}</AppText>
      </View>
      <Animated.View style={[keyStyles.key, keyStyles.pressedKey, opacityStyle]} />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  frame: { height: 52 },
});
