import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { colors, radii, sizes } from '../../theme';
import { VOLUME_STEP_PCT } from './useBoxSound';

const THUMB_SIZE_PT = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  volumePct: number;
  isMuted: boolean;
  /** Resolves once `volumePct` holds the box's response, or the change has failed. */
  onChange: (volumePct: number) => Promise<void>;
}

export function VolumeSlider({ label, volumePct, isMuted, onChange }: Props) {
  const [width, setWidth] = useState(0);
  // The thumb follows the finger, and then returns to the value that the box reports.
  const [draggedPct, setDraggedPct] = useState<number | null>(null);
  const shownPct = draggedPct ?? Math.min(volumePct, 100);

  function convertToPct(x: number): number {
    return Math.round(clamp((x - THUMB_SIZE_PT / 2) / (width - THUMB_SIZE_PT), 0, 1) * 100);
  }

  function moveThumb({ x }: { x: number }) {
    setDraggedPct(convertToPct(x));
    void onChange(convertToPct(x));
  }

  function releaseThumb({ x }: { x: number }) {
    const finalPct = convertToPct(x);
    setDraggedPct(finalPct);
    void onChange(finalPct).then(() => setDraggedPct((pct) => (pct === finalPct ? null : pct)));
  }

  const drag = Gesture.Pan()
    .withTestId('volumeSlider')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(moveThumb)
    .onEnd(releaseThumb);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(releaseThumb);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={shownPct}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const stepPct = actionName === 'increment' ? VOLUME_STEP_PCT : -VOLUME_STEP_PCT;
          void onChange(clamp(shownPct + stepPct, 0, 100));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${shownPct}%` }, isMuted && styles.mutedFill]} />
          <View style={[styles.thumb, { left: `${shownPct}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE_PT / 2,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.brand },
  mutedFill: { backgroundColor: colors.textSecondary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    marginLeft: -THUMB_SIZE_PT / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
