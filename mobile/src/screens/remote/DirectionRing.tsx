import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { useHaptics } from '../../hooks/useHaptics';
import { colors, shadows } from '../../theme';
import type { RingDirection, RingKey } from './remote.types';
import { keyStyles, RepeatingKey } from './RemoteKeys';

const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
const SWIPE_DISTANCE_PT = 30;

interface Props {
  diameter: number;
  isDisabled: boolean;
  onKeyPress: (key: RingKey) => void;
}

/** Activates once the finger has moved `SWIPE_DISTANCE_PT` in `direction`, at any speed. */
function createSwipeGesture(direction: RingDirection) {
  const offset =
    direction === 'up' || direction === 'left' ? -SWIPE_DISTANCE_PT : SWIPE_DISTANCE_PT;
  const pan = Gesture.Pan().withTestId(`ring-${direction}`).runOnJS(true);
  const isVertical = direction === 'up' || direction === 'down';
  return isVertical ? pan.activeOffsetY(offset) : pan.activeOffsetX(offset);
}

/** A D-pad that takes taps, holds and swipes. A swipe can start anywhere on it. */
export function DirectionRing({ diameter, isDisabled, onKeyPress }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  // A short swipe ends on the key that it started on, which must not count as a tap too.
  // This is not React state, because a quick tap can end before the next render.
  const isSwipe = useSharedValue(false);
  const beginTouch = () => isSwipe.set(false);

  const swipes = DIRECTIONS.map((direction) => {
    function sendSwipe() {
      isSwipe.set(true);
      playHaptic();
      onKeyPress(direction);
    }
    return createSwipeGesture(direction)
      .enabled(!isDisabled)
      .onBegin(beginTouch)
      .onStart(sendSwipe);
  });

  function tapKey(key: RingKey) {
    if (!isSwipe.get()) onKeyPress(key);
  }

  return (
    <GestureDetector gesture={Gesture.Race(...swipes)}>
      <View
        collapsable={false}
        style={[
          keyStyles.surface,
          styles.ring,
          { width: diameter },
          isDisabled && keyStyles.disabled,
        ]}
      >
        {DIRECTIONS.map((direction) => (
          <RepeatingKey
            key={direction}
            icon={`chevron-${direction}`}
            label={t(`remote.keys.${direction}`)}
            isDisabled={isDisabled}
            style={[styles.directionKey, styles[direction]]}
            onPress={() => tapKey(direction)}
          />
        ))}
        <PressableScale
          isRepeatable
          disabled={isDisabled}
          onPress={() => tapKey('ok')}
          style={[keyStyles.surface, keyStyles.centered, styles.okKey]}
        >
          <AppText variant="subheading">{t('remote.keys.ok')}</AppText>
        </PressableScale>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: { aspectRatio: 1, boxShadow: shadows.card },
  // Native hit testing ignores borderRadius, so each key is a rectangle within the ring's bounds.
  directionKey: { position: 'absolute' },
  up: { top: 0, left: '24%', width: '52%', height: '30%' },
  down: { bottom: 0, left: '24%', width: '52%', height: '30%' },
  left: { left: 0, top: '24%', width: '30%', height: '52%' },
  right: { right: 0, top: '24%', width: '30%', height: '52%' },
  okKey: { position: 'absolute', inset: '30%', backgroundColor: colors.panel },
});
