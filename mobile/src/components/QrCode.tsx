import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radii } from '../theme';

const QUIET_ZONE_MODULES = 4;

interface Props {
  text: string;
  size: number;
  label: string;
}

/** Memoized, because encoding takes milliseconds and a countdown beside it renders each second. */
export const QrCode = memo(function QrCode({ text, size, label }: Props) {
  const { data: rows, size: moduleCount } = encode(text, { border: QUIET_ZONE_MODULES });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // Scanners expect dark modules on a light background, regardless of the theme.
  background: { borderRadius: radii.list, backgroundColor: 'white' },
});
