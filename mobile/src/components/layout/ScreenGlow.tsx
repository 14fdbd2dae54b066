import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../theme';

// Ellipses are in percent of the screen.
const GLOWS = [
  { color: colors.brand, opacity: 0.15, ellipse: { cx: 5, cy: 0, rx: 85, ry: 34 } },
  { color: colors.orange, opacity: 0.08, ellipse: { cx: 105, cy: 38, rx: 70, ry: 30 } },
  { color: colors.violet, opacity: 0.11, ellipse: { cx: 50, cy: 104, rx: 90, ry: 28 } },
];

export function ScreenGlow() {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color, ellipse }, index) => (
          <Ellipse key={color} {...ellipse} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
