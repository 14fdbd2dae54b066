import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildSparklinePath, SPARKLINE_HEIGHT, SPARKLINE_WIDTH } from '../utils/sparklinePath';

interface Props {
  /** Oldest first. */
  values: readonly number[];
  /** The smallest value range that fills the height, so noise does not look like a spike. */
  minRange: number;
  height?: number;
  color: string;
}

export function Sparkline({ values, minRange, height = SPARKLINE_HEIGHT, color }: Props) {
  const linePath = buildSparklinePath(values, minRange);
  return (
    <View aria-hidden style={{ height }}>
      {values.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`${linePath} V${SPARKLINE_HEIGHT} H0 Z`} fill={color} fillOpacity={0.14} />
          <Path
            d={linePath}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
}
