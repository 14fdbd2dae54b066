import type { GamepadButton } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { useHaptics } from '../../hooks/useHaptics';
import { getSwipeButton } from '../../services/input/gestures/swipeRules';
import type { TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import type { InputChannel } from '../../services/input/inputChannel';
import { applyOpacity, colors, motion, radii, sizes, spacing } from '../../theme';
import { buildDirectionActions } from './accessibilityActions';
import { DIRECTIONS, type Direction } from './directions';
import { GesturePanel } from './GesturePanel';

interface Props {
  channel: InputChannel;
}

export function SwipeSurface({ channel }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const swipedButton = useSharedValue<GamepadButton | null>(null);

  function handleGestureUpdate(sequence: TouchSequence, update: TouchUpdate) {
    const button = getSwipeButton(sequence, update);
    if (button) {
      channel.tapButton(button);
      playHaptic();
      swipedButton.set(button);
    }
    if (update.phase !== 'move') swipedButton.set(null);
  }

  return (
    <GesturePanel
      testID="swipe"
      title={t('controller.swipe.title')}
      hint={t('controller.swipe.hint')}
      onGestureUpdate={handleGestureUpdate}
      {...buildDirectionActions(channel)}
    >
      {DIRECTIONS.map((direction) => (
        <DirectionMark key={direction.button} direction={direction} swipedButton={swipedButton} />
      ))}
    </GesturePanel>
  );
}

interface DirectionMarkProps {
  direction: Direction;
  swipedButton: SharedValue<GamepadButton | null>;
}

function DirectionMark({ direction: { button, icon }, swipedButton }: DirectionMarkProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: swipedButton.get() === button ? 1 : withTiming(0, motion.ease),
  }));
  return (
    <View style={[styles.mark, styles[button]]}>
      <Animated.View style={[styles.highlight, opacityStyle]} />
      <Icon name={icon} size={26} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.25),
  },
  UP: { top: spacing.sm },
  DOWN: { bottom: spacing.sm },
  LEFT: { left: spacing.xs },
  RIGHT: { right: spacing.xs },
});
