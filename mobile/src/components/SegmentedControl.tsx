import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, motion, radii, sizes } from '../theme';
import { MAX_TILE_FONT_SCALE } from './AppText';
import { FittedText } from './FittedText';
import { PressableScale } from './PressableScale';

interface Props<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const widthPercent = 100 / segments.length;
  const leftPercent = widthPercent * segments.findIndex(({ value }) => value === selectedValue);
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(`${leftPercent}%`, motion.spring),
  }));

  return (
    <View role="tablist" style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, positionStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {segments.map(({ value, label }) => (
        <PressableScale
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}
        >
          <FittedText
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            variant="label"
            color={value === selectedValue ? colors.text : colors.textSecondary}
            isCentered
          >
            {label}
          </FittedText>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: radii.tile, backgroundColor: colors.raised },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
