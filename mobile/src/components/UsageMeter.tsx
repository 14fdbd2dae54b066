import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radii } from '../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
}

export function UsageMeter({ fraction, label, color = colors.brand }: Props) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, motion.ease) }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
