import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../theme';

const CORNER_MARKS_PATH =
  'M18 30v-6a6 6 0 0 1 6-6h6M70 18h6a6 6 0 0 1 6 6v6M82 70v6a6 6 0 0 1-6 6h-6M30 82h-6a6 6 0 0 1-6-6v-6';

interface Props {
  children: ReactNode;
}

export function QrViewfinder({ children }: Props) {
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.marks]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.brand}
            strokeWidth={1}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  marks: { pointerEvents: 'none' },
});
