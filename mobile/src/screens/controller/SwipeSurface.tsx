import type { GamepadButton } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, DIRECTION_ICONS } from '../../components/Icon';
import { useHaptics } from '../../hooks/useHaptics';
import {
  getSwipeButton,
  layOutArrows,
  type SwipeArrow,
} from '../../services/input/gestures/swipeRules';
import type { TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import type { InputChannel } from '../../services/input/inputChannel';
import { applyOpacity, colors, motion, radii, sizes } from '../../theme';
import { buildDirectionActions } from './accessibilityActions';
import { GesturePanel } from './GesturePanel';

interface Props {
  channel: InputChannel;
  isCompact: boolean;
}

export function SwipeSurface({ channel, isCompact }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [arrows, setArrows] = useState<SwipeArrow[]>([]);
  const latestPress = useSharedValue<{ button: GamepadButton } | null>(null);

  function handleGestureUpdate(sequence: TouchSequence, update: TouchUpdate) {
    const button = getSwipeButton(sequence, update, arrows);
    if (!button) return;
    channel.tapButton(button);
    playHaptic();
    latestPress.set({ button });
  }

  return (
    <GesturePanel
      testID="swipe"
      title={t('controller.swipe.title')}
      hint={isCompact ? undefined : t('controller.swipe.hint')}
      onGestureUpdate={handleGestureUpdate}
      onLayout={({ nativeEvent }) => setArrows(layOutArrows(nativeEvent.layout))}
      {...buildDirectionActions(channel)}
    >
      {arrows.map((arrow) => (
        <ArrowKey key={arrow.button} arrow={arrow} latestPress={latestPress} />
      ))}
    </GesturePanel>
  );
}

interface ArrowKeyProps {
  arrow: SwipeArrow;
  /** A new object for each press, so that a repeated button flashes again. */
  latestPress: SharedValue<{ button: GamepadButton } | null>;
}

/** The surface handles its taps, so that a swipe can start on it. */
function ArrowKey({ arrow: { button, center }, latestPress }: ArrowKeyProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity:
      latestPress.get()?.button === button
        ? withSequence(withTiming(1, { duration: 0 }), withTiming(0, motion.ease))
        : 0,
  }));
  const position = {
    left: center.x - sizes.touchTarget / 2,
    top: center.y - sizes.touchTarget / 2,
  };
  return (
    <View style={[styles.key, position]}>
      <Animated.View style={[styles.highlight, opacityStyle]} />
      <Icon name={DIRECTION_ICONS[button]} size={26} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.key,
  },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.25),
  },
});
