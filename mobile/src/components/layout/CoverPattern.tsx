import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const COLUMN_COUNT = 9;
const ROW_COUNT = 7;
const COVER_COLORS = [colors.brand, colors.orange, colors.violet, colors.positive, colors.danger];
// Each path fits a cover of 100 x 150 units and follows its rounded bottom edge.
const BOTTOM_EDGE = 'V140 Q100 150 90 150 H10 Q0 150 0 140 Z';
const LANDSCAPE_PATHS = [
  `M0 108 L32 66 L54 96 L72 80 L100 112 ${BOTTOM_EDGE}`,
  `M0 104 Q25 80 50 100 T100 92 ${BOTTOM_EDGE}`,
  `M0 104 H16 V82 H34 V98 H48 V70 H68 V108 H82 V90 H100 ${BOTTOM_EDGE}`,
  `M0 116 L16 80 L30 110 L50 62 L70 110 L84 84 L100 118 ${BOTTOM_EDGE}`,
];

/** A rotated grid of faint game covers, behind a form sheet that has no tabs behind it. */
export function CoverPattern() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="110 180 800 800"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform="rotate(-10 510 580)">
          {Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => (
            <PatternCover key={index} index={index} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

function PatternCover({ index }: { index: number }) {
  const columnIndex = index % COLUMN_COUNT;
  const rowIndex = Math.floor(index / COLUMN_COUNT);
  const x = columnIndex * 114;
  const y = rowIndex * 164 + (columnIndex % 2) * 82;
  return (
    <G
      transform={`translate(${x} ${y})`}
      fill={COVER_COLORS[(index + rowIndex * 3) % COVER_COLORS.length]}
    >
      <Rect width={100} height={150} rx={10} fillOpacity={0.1} />
      <Circle cx={index % 2 === 0 ? 66 : 34} cy={42} r={16} fillOpacity={0.24} />
      <Path d={LANDSCAPE_PATHS[index % LANDSCAPE_PATHS.length]} fillOpacity={0.14} />
    </G>
  );
}
