import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, motion, radii } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

/** A row that is one switch, so its whole width is the touch target. */
export function ToggleRow({ isOn, onToggle, ...rowProps }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
