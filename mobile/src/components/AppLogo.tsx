import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, colors } from '../theme';

const MARK_PATH =
  'M18 52a7 7 0 0 1 14 0v6h32v-6a7 7 0 0 1 14 0v13a7 7 0 0 1-7 7H25a7 7 0 0 1-7-7zM28 72v6M68 72v6M31 29a25 25 0 0 1 34 0M39 38a13 13 0 0 1 18 0M48 46h.01';
const GRADIENT_COLORS = ['#a9ccff', '#7c8cf8'] as const;

interface Props {
  size: number;
}

export function AppLogo({ size }: Props) {
  const borderRadius = size / 4;
  // The shadow is offset downwards, because a scroll view would clip it above the logo.
  const boxShadow = `0 ${size / 6}px ${size / 3}px ${applyOpacity(colors.brand, 0.3)}`;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius, boxShadow }}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius }}
      >
        <Svg width={size} height={size} viewBox="0 0 96 96">
          <Path
            d={MARK_PATH}
            fill="none"
            stroke={colors.textOnAccent}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </LinearGradient>
    </View>
  );
}
